import type { Deadline } from '@duckrow/domain/deadlines';
import type { JobWeek } from '@duckrow/domain/jobs/jobs';
import { sortBy } from '@duckrow/domain/lists';
import type { Task } from '@duckrow/domain/tasks';
import { addTime, DAY, type Instant } from '@duckrow/domain/time/instants';
import type { Today } from './today';

/** A child's most urgent item: what is due within a day or has been warned of, then a task to redo, then any task or job. */
export function chooseUpNext(
  { jobWeeks, deadlines, tasks }: Today,
  now: Instant,
): JobWeek | Deadline | Task | undefined {
  const inADay = addTime(now, DAY);
  const pressing = [
    ...jobWeeks.filter((week) => week.dueAt <= inADay || week.warnAt <= now),
    ...deadlines.filter((deadline) => deadline.dueAt <= inADay),
  ];
  return (
    sortBy(pressing, (item) => item.dueAt)[0] ??
    tasks.find((task) => task.status === 'declined') ??
    tasks.find((task) => task.status === 'open') ??
    jobWeeks[0]
  );
}
