import { MAX_ACTIVE_TASKS } from '@duckrow/domain/tasks';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Today } from '../../features/home/today';
import { DeadlineRow } from '../deadlines/DeadlineRow';
import { JobWeekRow } from '../jobs/JobWeekRow';
import { ReminderRow } from '../reminders/ReminderRow';
import { EarnedRewardRow } from '../tasks/RewardRow';
import { TaskRow } from '../tasks/TaskRow';
import { BagSection } from './BagSection';
import { RowsSection } from './RowsSection';

const FIRST_FEW = 4;

/** Today's lists for one child or, with no `childId`, for the whole family. */
export function TodaySections({ today, childId }: { today: Today; childId?: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <RowsSection
        title={t('home.jobsDue')}
        rows={today.jobWeeks.map((week) => (
          <JobWeekRow key={week.id} week={week} />
        ))}
        onSeeAll={() => navigation.navigate('Jobs', { childId })}
      />
      <RowsSection
        title={t('tasks.title')}
        rows={today.tasks.map((task) => (
          <TaskRow key={task.id} task={task} namesChild={!childId} />
        ))}
        linkLabel={
          childId && t('common.placeOfTotal', { place: today.tasks.length, total: MAX_ACTIVE_TASKS })
        }
        onSeeAll={() => navigation.navigate('Tasks', { childId })}
      />
      <BagSection bags={today.bags} onSeeAll={() => navigation.navigate('Timetable', { childId })} />
      <RowsSection
        title={t('home.reminders')}
        rows={today.reminders.map((reminder) => (
          <ReminderRow key={reminder.id} reminder={reminder} />
        ))}
        onSeeAll={() => navigation.navigate('Reminders')}
      />
      <RowsSection
        title={t('home.comingUp')}
        rows={today.deadlines.slice(0, FIRST_FEW).map((deadline) => (
          <DeadlineRow key={deadline.id} deadline={deadline} />
        ))}
        onSeeAll={() => navigation.navigate('Deadlines', { childId })}
      />
      <RowsSection
        title={t('home.rewardsOwed')}
        rows={today.rewardsOwed.slice(0, FIRST_FEW).map((task) => (
          <EarnedRewardRow key={task.id} task={task} />
        ))}
        onSeeAll={() => navigation.navigate('Rewards', { childId })}
      />
    </>
  );
}
