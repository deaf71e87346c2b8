import type { Job } from '@duckrow/domain/jobs/jobs';
import { eq } from 'drizzle-orm';
import type { FamilyScope } from '../../context';
import { selectAllBy, selectOneBy, upsertInto } from '../../db/statements';
import { logChange, logRemoval } from '../sync/sync.repository';
import type { RecordSource } from '../sync/sync.source';
import { jobs } from './jobs.table';

export const findJob = selectOneBy(jobs, jobs.id);
const selectByFamily = selectAllBy(jobs, jobs.familyId);
const upsertJob = upsertInto(jobs);

export function listJobs({ db, family }: FamilyScope): Job[] {
  return selectByFamily(db, family.id);
}

export const jobSource: RecordSource<Job> = {
  collection: 'jobs',
  find: findJob,
  listCurrent: listJobs,
  audienceOf: (job) => job.childIds,
};

export function saveJob(scope: FamilyScope, job: Job): Job {
  upsertJob(scope.db, job);
  logChange(scope, jobSource, job);
  return job;
}

export function deleteJobRow(scope: FamilyScope, id: string): void {
  scope.db.delete(jobs).where(eq(jobs.id, id)).run();
  logRemoval(scope, 'jobs', id);
}
