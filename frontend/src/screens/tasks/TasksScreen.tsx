import { MAX_ACTIVE_TASKS } from '@duckrow/domain/tasks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/design/Card';
import { ChildFilter } from '../../components/design/ChildFilter';
import { IconWell } from '../../components/design/IconWell';
import { Pill } from '../../components/design/Pill';
import { Row } from '../../components/design/Row';
import { Screen } from '../../components/design/Screen';
import { EmptyState } from '../../components/feedback/EmptyState';
import { NoChildrenYet } from '../../components/feedback/NoChildrenYet';
import { activeTasksOf } from '../../features/tasks/active-tasks';
import { useChosenChild } from '../../hooks/useChosenChild';
import { useChildren, useRecords } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/stack';
import { useIsParent, useMe } from '../../providers/membership-context';
import { AddTaskButton } from './AddTaskButton';
import { TaskRow } from './TaskRow';

export function TasksScreen({ route, navigation }: ScreenProps<'Tasks'>): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const isParent = useIsParent();
  const children = useChildren();
  const allTasks = useRecords('tasks');
  const [chosenId, setChosenId] = useChosenChild(route.params?.childId);
  const childId = isParent ? (chosenId ?? children[0]?.id) : me.id;

  if (!childId) {
    return (
      <Screen title={t('tasks.title')}>
        <NoChildrenYet />
      </Screen>
    );
  }

  const tasks = activeTasksOf(allTasks, childId);

  return (
    <Screen
      title={t('tasks.title')}
      control={
        <Pill
          icon="list"
          tone="plain"
          label={t('common.placeOfTotal', { place: tasks.length, total: MAX_ACTIVE_TASKS })}
        />
      }
      footer={isParent && <AddTaskButton childId={childId} />}
    >
      {isParent && <ChildFilter childId={childId} onChange={setChosenId} offersAll={false} />}
      {tasks.length === 0 ? (
        <EmptyState message={t(`tasks.empty.${me.role}`)} />
      ) : (
        <Card hasRows>
          {tasks.map((task) => (
            <TaskRow key={task.id} task={task} />
          ))}
        </Card>
      )}
      <Card hasRows>
        <Row
          leading={<IconWell icon="gift" tone="gold" />}
          title={t('rewards.title')}
          onPress={() => navigation.navigate('Rewards', { childId })}
        />
        <Row
          leading={<IconWell icon="albums" tone="green" />}
          title={t('history.title')}
          onPress={() => navigation.navigate('WorkHistory', { childId })}
        />
      </Card>
    </Screen>
  );
}
