import { replanWeek } from '@duckrow/domain/jobs/edits';
import { shiftWeek, weekAt } from '@duckrow/domain/jobs/mondays';
import { weeksToOpen } from '@duckrow/domain/jobs/plan';
import { instantAt } from '@duckrow/domain/time/zones';
import type { FamilyScope } from '../../context';
import { settleNoLaterThan } from '../alarms/alarms.repository';
import { lastStoredWeek, listWeeksSince, saveJobWeek } from '../job-weeks/job-weeks.repository';
import { logChange } from '../sync/sync.repository';
import { replanWarnings } from '../warnings/warnings.service';
import { jobSource, listJobs } from './jobs.repository';

/** The Monday reset: stores every week that has begun, including those that passed while the server was down. */
export function openJobWeeks(scope: FamilyScope): void {
  const { db, now, family } = scope;
  const jobs = listJobs(scope);
  if (jobs.length === 0) return;

  const weeks = jobs.flatMap((job) => weeksToOpen(job, lastStoredWeek(db, job.id), now, family.timezone));
  for (const week of weeks) saveJobWeek(scope, week);

  const nextMonday = shiftWeek(weekAt(now, family.timezone), 1);
  settleNoLaterThan(scope, instantAt(nextMonday, '00:00', family.timezone));
}

/** Like an edit, a new zone moves this week and later ones, but not a week that has proof. */
export function moveJobsToNewZone(scope: FamilyScope): void {
  const zone = scope.family.timezone;
  const jobs = listJobs(scope);
  if (jobs.length === 0) return;

  const openWeeks = listWeeksSince(scope, weekAt(scope.now, zone)).filter((week) => week.status === 'open');
  for (const job of jobs) {
    const moving = openWeeks.filter((week) => week.jobId === job.id && week.weekOf >= job.planFrom);
    for (const week of moving) saveJobWeek(scope, replanWeek(job, week, zone));
    // Voids the phones' schedule reports, whose warnings are at the old zone's times.
    logChange(scope, jobSource, job);
  }
  openJobWeeks(scope);
  replanWarnings(
    scope,
    jobs.flatMap((job) => job.childIds),
  );
}
