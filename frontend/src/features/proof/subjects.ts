import { sortBy } from '@duckrow/domain/lists';
import type { ProofSubject, Submission } from '@duckrow/domain/submissions';
import { findRecord, type Records } from '../../store/records';

const COLLECTION_OF_KIND = { task: 'tasks', job: 'jobs', achievement: 'achievements' } as const;

export function titleOfSubject(records: Records, { kind, itemId }: ProofSubject): string | undefined {
  return findRecord(records, COLLECTION_OF_KIND[kind], itemId)?.title;
}

/** The tries at a task, an achievement or one week of a job, oldest first. */
export function triesAt(submissions: Submission[], { itemId, weekOf = null }: ProofSubject): Submission[] {
  const tries = submissions.filter(
    (submission) => submission.itemId === itemId && submission.weekOf === weekOf,
  );
  return sortBy(tries, (submission) => submission.tryNumber);
}
