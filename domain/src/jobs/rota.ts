import { groupBy, sortBy } from '../lists';
import type { Member } from '../members';
import { mondayOf, type PlainDate } from '../time/dates';
import type { Instant } from '../time/instants';
import type { Job, JobWeek } from './jobs';
import { firstCachedWeek, listMondays, shiftWeek, weekAt } from './mondays';
import { planWeek, turnIn } from './plan';

/** A family's jobs and their stored weeks. Any week from the first cached one on can be read from it. */
export interface Rota {
  jobs: readonly Job[];
  stored: ReadonlyMap<PlainDate, JobWeek[]>;
  zone: string;
  viewer?: Pick<Member, 'id' | 'role'>;
}

/** A phone names its `viewer`: a child holds no sibling's weeks, which would otherwise all look undone. */
export function buildRota(
  jobs: readonly Job[],
  weeks: readonly JobWeek[],
  zone: string,
  viewer?: Rota['viewer'],
): Rota {
  return { jobs, stored: groupBy(weeks, (week) => week.weekOf), zone, viewer };
}

function projectWeek({ zone, viewer }: Rota, job: Job, weekOf: PlainDate): JobWeek | undefined {
  if (weekOf < job.planFrom) return undefined;
  const week = planWeek(job, weekOf, zone);
  return viewer?.role === 'child' && viewer.id !== week.childId ? undefined : week;
}

/** One week of a job: the stored one, or else what the plan says. */
export function findWeek(rota: Rota, job: Job, weekOf: PlainDate): JobWeek | undefined {
  return rota.stored.get(weekOf)?.find((week) => week.jobId === job.id) ?? projectWeek(rota, job, weekOf);
}

/** Every job's weeks from one Monday to another, soonest due first. */
export function listWeeks(rota: Rota, first: PlainDate, last: PlainDate = first): JobWeek[] {
  const weeks = listMondays(first, last).flatMap((weekOf) => {
    const stored = rota.stored.get(weekOf) ?? [];
    const storedJobIds = new Set(stored.map((week) => week.jobId));
    const otherJobs = rota.jobs.filter((job) => !storedJobIds.has(job.id));
    return [...stored, ...otherJobs.flatMap((job) => projectWeek(rota, job, weekOf) ?? [])];
  });
  return sortBy(weeks, (week) => week.dueAt);
}

/** Needs no job, which a child who has left its turns no longer has. */
export function findWeekByJobId(rota: Rota, jobId: string, weekOf: PlainDate): JobWeek | undefined {
  return listWeeks(rota, weekOf).find((week) => week.jobId === jobId);
}

/** A job's unpaused weeks from a Monday on, far enough for every child to have a turn after next week. */
export function comingTurns(rota: Rota, job: Job, from: PlainDate): JobWeek[] {
  const first = job.pausedUntil !== null && job.pausedUntil > from ? mondayOf(job.pausedUntil) : from;
  return listMondays(first, shiftWeek(first, job.childIds.length + 1))
    .flatMap((weekOf) => findWeek(rota, job, weekOf) ?? [])
    .filter((week) => !week.paused);
}

/** A job's last eight weeks, ending with this one. */
export function recentWeeks(rota: Rota, job: Job, now: Instant): JobWeek[] {
  const mondays = listMondays(firstCachedWeek(now, rota.zone), weekAt(now, rota.zone));
  return mondays.flatMap((weekOf) => findWeek(rota, job, weekOf) ?? []);
}

/** The child who has the first turn after this week. */
export function whoIsNext(rota: Rota, job: Job, now: Instant): string {
  const nextWeek = shiftWeek(weekAt(now, rota.zone), 1);
  return findWeek(rota, job, nextWeek)?.childId ?? turnIn(job, nextWeek);
}
