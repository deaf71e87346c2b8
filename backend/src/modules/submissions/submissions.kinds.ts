import type { NewSubmission, SubmissionKind } from '@duckrow/domain/submissions';
import { reviewableAchievement } from '../achievements/achievements.proof';
import { openJobProof, reviewableJob } from '../jobs/jobs.proof';
import { openTaskProof, reviewableTask } from '../tasks/tasks.proof';
import type { ProofOpener, Reviewable } from './submissions.reviewable';

export const PROOF_OPENERS: Record<NewSubmission['kind'], ProofOpener> = {
  task: openTaskProof,
  job: openJobProof,
};

export const REVIEWABLES: Record<SubmissionKind, Reviewable> = {
  task: reviewableTask,
  job: reviewableJob,
  achievement: reviewableAchievement,
};
