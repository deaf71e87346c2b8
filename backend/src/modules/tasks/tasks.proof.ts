import { proofStateOf, wantsProof, type Submission } from '@duckrow/domain/submissions';
import type { Task } from '@duckrow/domain/tasks';
import type { FamilyScope } from '../../context';
import { MissingError, RuleError } from '../../errors';
import type { ProofOpener, Reviewable } from '../submissions/submissions.reviewable';
import { requireVisible } from '../sync/sync.source';
import { findTask, saveTask, taskSource } from './tasks.repository';
import { requireRoomForTask } from './tasks.service';

function taskOf({ db }: FamilyScope, submission: Submission): Task {
  const task = findTask(db, submission.itemId);
  if (!task) throw new MissingError();
  return task;
}

export const openTaskProof: ProofOpener = (context, proof) => {
  const task = requireVisible(context, taskSource, proof.itemId);
  return { childId: task.childId, isWanted: wantsProof(task.status) };
};

export const reviewableTask: Reviewable = {
  titleOf: (scope, submission) => taskOf(scope, submission).title,

  follow(scope, submission) {
    const task = taskOf(scope, submission);
    const isApproved = submission.status === 'approved';
    if (task.status === 'approved' && !isApproved) {
      if (task.rewardGivenAt) throw new RuleError('reward-given');
      requireRoomForTask(scope, task.childId);
    }
    const approvedAt = isApproved ? submission.reviewedAt : null;
    saveTask(scope, { ...task, ...proofStateOf(submission), approvedAt, updatedAt: scope.now });
  },

  listCurrent: (scope) =>
    taskSource
      .listCurrent(scope)
      .filter((task) => task.status !== 'open')
      .map((task) => ({ kind: 'task', itemId: task.id })),
};
