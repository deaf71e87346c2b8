import { NO_PROOF } from '../submissions';
import { mondayOf, shiftDate, type PlainDate } from '../time/dates';
import { addTime, HOUR, type Instant } from '../time/instants';
import { instantAt } from '../time/zones';
import type { Job, JobTiming, JobWeek } from './jobs';
import { listMondays, shiftWeek, weekAt, weeksBetween } from './mondays';

/** Not random, so that a phone and the server name a week alike before either has stored it. */
export function jobWeekId(jobId: string, weekOf: PlainDate): string {
  return `${jobId}:${weekOf}`;
}

function dueDateIn({ weekday }: JobTiming, weekOf: PlainDate): PlainDate {
  return shiftDate(weekOf, weekday - 1);
}

export function timesIn(
  timing: JobTiming,
  weekOf: PlainDate,
  zone: string,
): Pick<JobWeek, 'dueAt' | 'warnAt'> {
  const dueAt = instantAt(dueDateIn(timing, weekOf), timing.dueTime, zone);
  return { dueAt, warnAt: addTime(dueAt, -timing.warnHours * HOUR) };
}

/** This week, or next week once this week's due time has passed. */
export function startingWeek(timing: JobTiming, now: Instant, zone: string): PlainDate {
  const thisWeek = weekAt(now, zone);
  return timesIn(timing, thisWeek, zone).dueAt < now ? shiftWeek(thisWeek, 1) : thisWeek;
}

export function isPausedOn({ pausedUntil }: Job, date: PlainDate): boolean {
  return pausedUntil !== null && date < pausedUntil;
}

function firstUnpausedWeek(job: Job): PlainDate {
  if (job.pausedUntil === null || job.pausedUntil <= job.planFrom) return job.planFrom;
  const weekBack = mondayOf(job.pausedUntil);
  return isPausedOn(job, dueDateIn(job, weekBack)) ? shiftWeek(weekBack, 1) : weekBack;
}

/** The child whom the plan gives a week. A paused week shows the child whose turn is waiting. */
export function turnIn(job: Job, weekOf: PlainDate): string {
  const turnsTaken = Math.max(0, weeksBetween(firstUnpausedWeek(job), weekOf));
  const childId = job.childIds[(job.firstTurn + turnsTaken) % job.childIds.length];
  if (!childId) throw new RangeError(`Job ${job.id} has no turn in the week of ${weekOf}`);
  return childId;
}

/** A week as the plan has it, before anything has happened in it. */
export function planWeek(job: Job, weekOf: PlainDate, zone: string): JobWeek {
  const { dueAt, warnAt } = timesIn(job, weekOf, zone);
  return {
    id: jobWeekId(job.id, weekOf),
    familyId: job.familyId,
    jobId: job.id,
    weekOf,
    childId: turnIn(job, weekOf),
    title: job.title,
    icon: job.icon,
    doneMeans: job.doneMeans,
    dueAt,
    warnAt,
    ...NO_PROOF,
    paused: isPausedOn(job, dueDateIn(job, weekOf)),
    excused: false,
    firstPhotoAt: null,
    finishedAt: dueAt,
  };
}

/** The weeks that have begun since the job's last stored one. */
export function weeksToOpen(
  job: Job,
  lastStored: PlainDate | undefined,
  now: Instant,
  zone: string,
): JobWeek[] {
  const first = lastStored && lastStored >= job.planFrom ? shiftWeek(lastStored, 1) : job.planFrom;
  return listMondays(first, weekAt(now, zone)).map((weekOf) => planWeek(job, weekOf, zone));
}
