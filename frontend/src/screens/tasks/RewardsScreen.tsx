import { sortBy } from '@duckrow/domain/lists';
import { isRewardOwed } from '@duckrow/domain/tasks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/design/Card';
import { ChildFilter } from '../../components/design/ChildFilter';
import { ListScreen } from '../../components/design/ListScreen';
import { Text } from '../../components/design/Text';
import { EmptyState } from '../../components/feedback/EmptyState';
import { useChosenChild } from '../../hooks/useChosenChild';
import { useRecords } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/stack';
import { useIsParent } from '../../providers/membership-context';
import { EarnedRewardRow } from './RewardRow';

export function RewardsScreen({ route }: ScreenProps<'Rewards'>): ReactNode {
  const { t } = useTranslation();
  const isParent = useIsParent();
  const [childId, setChildId] = useChosenChild(route.params?.childId);
  const approved = useRecords('tasks').filter(
    (task) => task.status === 'approved' && (!childId || task.childId === childId),
  );
  const newestFirst = sortBy(approved, (task) => task.approvedAt ?? '').reverse();
  const earned = newestFirst.filter(isRewardOwed);
  const given = newestFirst.filter((task) => !isRewardOwed(task));

  return (
    <ListScreen
      title={t('rewards.title')}
      above={isParent && <ChildFilter childId={childId} onChange={setChildId} />}
      items={[...earned, ...given]}
      keyOf={(task) => task.id}
      renderItem={(task) => (
        <>
          {task === earned[0] && <Text variant="overline">{t('rewards.earnedHeading')}</Text>}
          {task === given[0] && <Text variant="overline">{t('rewards.givenHeading')}</Text>}
          <Card hasRows>
            <EarnedRewardRow task={task} />
          </Card>
        </>
      )}
      whenEmpty={<EmptyState message={t('rewards.empty')} />}
    />
  );
}
