import type { Job, JobWeek, JobWithWeek } from '@duckrow/domain/jobs/jobs';
import { firstCachedWeek, shiftWeek, weekAt } from '@duckrow/domain/jobs/mondays';
import { jobWeekId, planWeek } from '@duckrow/domain/jobs/plan';
import { buildRota, type Rota } from '@duckrow/domain/jobs/rota';
import type { PlainDate } from '@duckrow/domain/time/dates';
import type { FamilyContext, FamilyScope } from '../../context';
import { RuleError } from '../../errors';
import { findJobWeek, jobWeekSource, listWeeksSince } from '../job-weeks/job-weeks.repository';
import { shownTo } from '../sync/sync.source';
import { listJobs } from './jobs.repository';

export function loadRota(scope: FamilyScope): Rota {
  const zone = scope.family.timezone;
  return buildRota(listJobs(scope), listWeeksSince(scope, firstCachedWeek(scope.now, zone)), zone);
}

/** The stored week, or else the planned one up to next week: storing a later one would leave a gap before it. */
function loadWeek({ db, family, now }: FamilyScope, job: Job, weekOf: PlainDate): JobWeek | undefined {
  const stored = findJobWeek(db, jobWeekId(job.id, weekOf));
  if (stored) return stored;
  const nextWeek = shiftWeek(weekAt(now, family.timezone), 1);
  return weekOf >= job.planFrom && weekOf <= nextWeek ? planWeek(job, weekOf, family.timezone) : undefined;
}

export function requireWeek(scope: FamilyScope, job: Job, weekOf: PlainDate): JobWeek {
  const week = loadWeek(scope, job, weekOf);
  if (!week) throw new RuleError('no-such-week');
  return week;
}

/** The job with this week, or with its first week if that is still to come. */
export function withCurrentWeek(context: FamilyContext, job: Job): JobWithWeek {
  const zone = context.family.timezone;
  const thisWeek = weekAt(context.now, zone);
  const week =
    loadWeek(context, job, thisWeek) ??
    loadWeek(context, job, shiftWeek(thisWeek, 1)) ??
    planWeek(job, job.planFrom, zone);
  const [shown] = shownTo(context.member, jobWeekSource, [week]);
  return {
    ...job,
    weekOf: week.weekOf,
    childId: week.childId,
    status: shown?.status ?? null,
    photoPath: shown?.photoPath ?? null,
    comment: shown?.comment ?? null,
  };
}
