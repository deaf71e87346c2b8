import { applyJobEdit, buildJob } from '@duckrow/domain/jobs/edits';
import type { JobEdit, JobWeek, NewJob } from '@duckrow/domain/jobs/jobs';
import { applyTryToWeek } from '@duckrow/domain/jobs/progress';
import { findWeekByJobId, type Rota } from '@duckrow/domain/jobs/rota';
import type { Origin } from '@duckrow/domain/records';
import type { Submission } from '@duckrow/domain/submissions';
import { findRecord, type Draft } from '../../../store/records';
import { rotaOf } from '../../jobs/rota-of';
import type { Edit, WriteKinds } from '../write-kind';

export interface JobWrites {
  createJob: NewJob;
  editJob: Edit<JobEdit>;
  excuseJobWeek: Pick<JobWeek, 'id' | 'jobId' | 'weekOf' | 'excused'>;
}

function rotaInDraft({ records }: Draft, { family, member }: Origin): Rota {
  return rotaOf(records, family.timezone, member);
}

export const jobWrites: WriteKinds<JobWrites> = {
  createJob: {
    label: 'jobs.unsentCreate',
    creates: 'jobs',
    request: (job) => ({ method: 'POST', url: '/jobs', data: job }),
    show: (draft, job, origin) => draft.put('jobs', buildJob(job, origin)),
    words: (job) => [job.title, job.doneMeans],
  },
  editJob: {
    label: 'jobs.unsentEdit',
    request: ({ id, changes }) => ({ method: 'PATCH', url: `/jobs/${id}`, data: changes }),
    show: (draft, { id, changes }, origin) => {
      const before = findRecord(draft.records, 'jobs', id);
      if (!before) return;
      const { job, weeks } = applyJobEdit(rotaInDraft(draft, origin), before, changes, origin.now);
      draft.put('jobs', job);
      for (const week of weeks) draft.put('jobWeeks', week);
    },
    words: ({ id, changes }, records) => [
      changes.title ?? findRecord(records, 'jobs', id)?.title,
      changes.doneMeans,
    ],
  },
  excuseJobWeek: {
    label: 'jobs.unsentExcuse',
    request: ({ jobId, weekOf, excused }) => ({
      method: 'PATCH',
      url: `/jobs/${jobId}/weeks/${weekOf}`,
      data: { excused },
    }),
    show: (draft, { jobId, weekOf, excused }, origin) => {
      const week = findWeekByJobId(rotaInDraft(draft, origin), jobId, weekOf);
      if (week) draft.put('jobWeeks', { ...week, excused });
    },
    words: ({ jobId }, records) => [findRecord(records, 'jobs', jobId)?.title],
  },
};

/** Lays a queued photo over its week, unless that week has passed to another child. */
export function showJobProof(draft: Draft, submission: Submission, origin: Origin): void {
  const { itemId, weekOf, childId } = submission;
  if (!weekOf) return;
  const week = findWeekByJobId(rotaInDraft(draft, origin), itemId, weekOf);
  if (week?.childId === childId) draft.put('jobWeeks', applyTryToWeek(week, submission));
}
