import { sortBy } from '@duckrow/domain/lists';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/design/Button';
import { Card } from '../../components/design/Card';
import { ChildFilter } from '../../components/design/ChildFilter';
import { ListScreen } from '../../components/design/ListScreen';
import { Text } from '../../components/design/Text';
import { EmptyState } from '../../components/feedback/EmptyState';
import { NoChildrenYet } from '../../components/feedback/NoChildrenYet';
import { useChosenChild } from '../../hooks/useChosenChild';
import { useChildren, useRecords } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/stack';
import { useIsParent } from '../../providers/membership-context';
import { DeadlineRow } from './DeadlineRow';

export function DeadlinesScreen({ route, navigation }: ScreenProps<'Deadlines'>): ReactNode {
  const { t } = useTranslation();
  const isParent = useIsParent();
  const hasChildren = useChildren().length > 0;
  const [childId, setChildId] = useChosenChild(route.params?.childId);
  const deadlines = useRecords('deadlines').filter((deadline) => !childId || deadline.childId === childId);
  const byDueDate = sortBy(deadlines, (deadline) => deadline.dueAt + deadline.title);
  const toDo = byDueDate.filter((deadline) => !deadline.done);
  const done = byDueDate.filter((deadline) => deadline.done);

  return (
    <ListScreen
      title={t('deadlines.title')}
      above={isParent && <ChildFilter childId={childId} onChange={setChildId} />}
      items={[...toDo, ...done]}
      keyOf={(deadline) => deadline.id}
      renderItem={(deadline) => (
        <>
          {deadline === toDo[0] && <Text variant="overline">{t('deadlines.toDo')}</Text>}
          {deadline === done[0] && <Text variant="overline">{t('deadlines.done')}</Text>}
          <Card hasRows>
            <DeadlineRow deadline={deadline} />
          </Card>
        </>
      )}
      whenEmpty={hasChildren ? <EmptyState message={t('deadlines.empty')} /> : <NoChildrenYet />}
      footer={
        hasChildren && (
          <Button
            icon="add"
            label={t('deadlines.add')}
            onPress={() => navigation.navigate('DeadlineEditor', { childId: childId ?? undefined })}
          />
        )
      }
    />
  );
}
