import { DEFAULT_CHORE_ICON } from '../icons';
import { sortBy } from '../lists';
import type { Origin } from '../records';
import type { PlainDate } from '../time/dates';
import type { Instant } from '../time/instants';
import type { Job, JobEdit, JobTiming, JobWeek, NewJob } from './jobs';
import { shiftWeek, weekAt } from './mondays';
import { planWeek, startingWeek } from './plan';
import { recentWeeks, type Rota } from './rota';
import { turnsAfterEdit, turnsStartingWith } from './turns';

/** An edited job, and the weeks to store with it. */
export interface JobChange {
  job: Job;
  weeks: JobWeek[];
}

/** A new job needs no stored week: its plan gives them all. */
export function buildJob({ childId, childIds = [], ...input }: NewJob, { family, now }: Origin): Job {
  return {
    ...input,
    ...turnsStartingWith(childId, childIds),
    familyId: family.id,
    icon: input.icon ?? DEFAULT_CHORE_ICON,
    doneMeans: input.doneMeans ?? null,
    pausedUntil: null,
    planFrom: startingWeek(input, now, family.timezone),
    createdAt: now,
  };
}

function storedWeeksOf({ stored }: Rota, job: Job): JobWeek[] {
  return [...stored.values()].flat().filter((week) => week.jobId === job.id);
}

/** Proof fixes a week. So does a due time that passed in a pause, or resuming would make it overdue at once. */
function isFixed(week: JobWeek, now: Instant): boolean {
  return week.status !== 'open' || (week.paused && week.dueAt < now);
}

function newPlanFrom(
  job: Job,
  timing: JobTiming,
  lastFixed: JobWeek | undefined,
  now: Instant,
  zone: string,
): PlainDate {
  if (lastFixed) return shiftWeek(lastFixed.weekOf, 1);
  const thisWeek = weekAt(now, zone);
  if (job.planFrom <= thisWeek) return thisWeek;
  const isMoved = timing.weekday !== job.weekday || timing.dueTime !== job.dueTime;
  return isMoved ? startingWeek(timing, now, zone) : job.planFrom;
}

/** A stored week under a changed plan. An excuse is for one child, and does not pass to another. */
export function replanWeek(job: Job, week: JobWeek, zone: string): JobWeek {
  const planned = planWeek(job, week.weekOf, zone);
  // Early proof for next week leaves this week outside the turns of the new plan.
  const keepsChild = week.weekOf < job.planFrom && job.childIds.includes(week.childId);
  const childId = keepsChild ? week.childId : planned.childId;
  return { ...planned, childId, excused: week.excused && childId === week.childId };
}

function changePlan(
  rota: Rota,
  before: Job,
  { childId, childIds, ...details }: JobEdit,
  now: Instant,
  staysAsItIs: (week: JobWeek) => boolean,
): JobChange {
  const thisWeek = weekAt(now, rota.zone);
  const stored = storedWeeksOf(rota, before);
  // Weeks that began while a phone was offline exist only in the old plan, so they are stored before it goes.
  const opened = recentWeeks(rota, before, now).filter((week) => !stored.includes(week));
  const ahead = sortBy([...stored, ...opened], (week) => week.weekOf).filter(
    (week) => week.weekOf >= thisWeek,
  );
  const lastFixed = ahead.filter(staysAsItIs).at(-1);

  const planFrom = newPlanFrom(before, { ...before, ...details }, lastFixed, now, rota.zone);
  const turns = turnsAfterEdit(before, { childId, childIds }, planFrom, lastFixed);
  const job = { ...before, ...details, ...turns, planFrom };

  const startsNow = planFrom === thisWeek && ahead[0]?.weekOf !== thisWeek;
  const weeks = [
    ...opened.filter((week) => week.weekOf < thisWeek || staysAsItIs(week)),
    ...(startsNow ? [planWeek(job, thisWeek, rota.zone)] : []),
    ...ahead.filter((week) => !staysAsItIs(week)).map((week) => replanWeek(job, week, rota.zone)),
  ];
  return { job, weeks };
}

/** An edit or a pause changes this week and later ones, but never a past week or one that has proof. */
export function applyJobEdit(rota: Rota, job: Job, edit: JobEdit, now: Instant): JobChange {
  return changePlan(rota, job, edit, now, (week) => isFixed(week, now));
}

/** A child has left the family. Their week passes to the next of these children, unless it is overdue already. */
export function leaveJobTo(rota: Rota, job: Job, childIds: string[], now: Instant): JobChange {
  const isLeftOverdue = (week: JobWeek): boolean => !childIds.includes(week.childId) && week.dueAt < now;
  return changePlan(rota, job, { childIds }, now, (week) => isFixed(week, now) || isLeftOverdue(week));
}
