import type { Deadline } from '@duckrow/domain/deadlines';
import type { JobWeek } from '@duckrow/domain/jobs/jobs';
import { labelOfWeek, weeksOpenForProof } from '@duckrow/domain/jobs/progress';
import type { Rota } from '@duckrow/domain/jobs/rota';
import { sortBy } from '@duckrow/domain/lists';
import { toSchoolDate } from '@duckrow/domain/periods';
import type { RecordLists } from '@duckrow/domain/records';
import { reminderFiresOn, type Reminder } from '@duckrow/domain/reminders';
import { isRewardOwed, type Task } from '@duckrow/domain/tasks';
import type { Instant } from '@duckrow/domain/time/instants';
import { wallClockAt } from '@duckrow/domain/time/zones';
import { nextBag, type Bag } from '@duckrow/domain/timetable';
import { activeTasksOf } from '../tasks/active-tasks';

/** What Home shows. Whatever has a time comes soonest first. */
export interface Today {
  jobWeeks: JobWeek[];
  tasks: Task[];
  rewardsOwed: Task[];
  bags: Bag[];
  reminders: Reminder[];
  deadlines: Deadline[];
}

interface Sources extends Pick<
  RecordLists,
  'tasks' | 'reminders' | 'termPeriods' | 'timetableDays' | 'deadlines'
> {
  rota: Rota;
}

export function gatherToday(
  { rota, tasks, reminders, termPeriods, timetableDays, deadlines }: Sources,
  memberIds: string[],
  now: Instant,
): Today {
  const clock = wallClockAt(now, rota.zone);
  const schoolDate = toSchoolDate(clock.date, termPeriods);
  const isTheirs = ({ childId }: { childId: string }): boolean => memberIds.includes(childId);
  const bagOf = (id: string): Bag | null =>
    nextBag(
      timetableDays.filter((day) => day.childId === id),
      termPeriods,
      clock,
    );

  const ringing = reminders.filter(
    (reminder) => memberIds.includes(reminder.targetMemberId) && reminderFiresOn(reminder, schoolDate),
  );
  const undone = deadlines.filter((deadline) => isTheirs(deadline) && !deadline.done);

  return {
    jobWeeks: weeksOpenForProof(rota, now).filter(
      (week) => isTheirs(week) && labelOfWeek(week, now, rota.zone) !== 'missed',
    ),
    tasks: memberIds.flatMap((id) => activeTasksOf(tasks, id)),
    rewardsOwed: tasks.filter((task) => isTheirs(task) && isRewardOwed(task)),
    bags: memberIds.flatMap((id) => bagOf(id) ?? []),
    reminders: sortBy(ringing, (reminder) => reminder.time),
    deadlines: sortBy(
      undone.filter((deadline) => deadline.dueAt >= now),
      (deadline) => deadline.dueAt,
    ),
  };
}
