import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/design/Screen';
import { EmptyState } from '../../components/feedback/EmptyState';
import { GoneScreen } from '../../components/feedback/GoneScreen';
import { useRecord } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/stack';
import { AddTaskButton } from '../tasks/AddTaskButton';
import { PointsButton } from './PointsButton';
import { TodaySections } from './TodaySections';
import { useTodayOf } from './useTodayOf';

/** One child's day, for a parent. */
export function ChildDayScreen({ route }: ScreenProps<'ChildDay'>): ReactNode {
  const { t } = useTranslation();
  const child = useRecord('members', route.params.id);
  const today = useTodayOf(child ? [child] : []);
  if (!child) return <GoneScreen title={t('home.today')} />;

  return (
    <Screen
      title={child.displayName}
      control={<PointsButton member={child} />}
      footer={<AddTaskButton childId={child.id} />}
    >
      <TodaySections today={today} childId={child.id} />
      {today.tasks.length === 0 && <EmptyState message={t('tasks.empty.parent')} />}
    </Screen>
  );
}
