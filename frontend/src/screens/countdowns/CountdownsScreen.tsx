import { daysLeft, upcomingCountdowns } from '@duckrow/domain/countdowns';
import { sortBy } from '@duckrow/domain/lists';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/design/Button';
import { Card } from '../../components/design/Card';
import { ListScreen } from '../../components/design/ListScreen';
import { EmptyState } from '../../components/feedback/EmptyState';
import { useRecords } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/stack';
import { useIsParent, useMe } from '../../providers/membership-context';
import { CountdownRow } from './CountdownRow';
import { usePhoneToday } from './usePhoneToday';

export function CountdownsScreen({ navigation }: ScreenProps<'Countdowns'>): ReactNode {
  const { t } = useTranslation();
  const { role } = useMe();
  const isParent = useIsParent();
  const today = usePhoneToday();
  const countdowns = useRecords('countdowns');
  const passed = countdowns.filter((countdown) => daysLeft(countdown, today) < 0);

  return (
    <ListScreen
      title={t('countdowns.title')}
      items={[...upcomingCountdowns(countdowns, today), ...sortBy(passed, ({ date }) => date).reverse()]}
      keyOf={(countdown) => countdown.id}
      renderItem={(countdown) => (
        <Card hasRows>
          <CountdownRow countdown={countdown} canOpen={isParent} />
        </Card>
      )}
      whenEmpty={<EmptyState message={t(`countdowns.empty.${role}`)} />}
      footer={
        isParent && (
          <Button
            icon="add"
            label={t('countdowns.add')}
            onPress={() => navigation.navigate('CountdownEditor')}
          />
        )
      }
    />
  );
}
