import type { Job } from '@duckrow/domain/jobs/jobs';
import type { FamilyScope } from '../../context';
import { deleteFrom, selectAllBy, selectOneBy, upsertInto } from '../../db/statements';
import { logChange, logRemoval } from '../sync/sync.repository';
import type { RecordSource } from '../sync/sync.source';
import { jobs } from './jobs.table';

export const findJob = selectOneBy(jobs, jobs.id);
const selectByFamily = selectAllBy(jobs, jobs.familyId);
const upsertJob = upsertInto(jobs);
const deleteById = deleteFrom(jobs);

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
  deleteById(scope.db, id);
  logRemoval(scope, 'jobs', id);
}
