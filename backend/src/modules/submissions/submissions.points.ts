import type { ApprovalPoints } from '@duckrow/domain/competitions/approval-points';
import { isRunning, type PointEntry } from '@duckrow/domain/competitions/competitions';
import { isStanding } from '@duckrow/domain/competitions/point-entries';
import type { ApprovalAnswer, Submission } from '@duckrow/domain/submissions';
import type { FamilyContext } from '../../context';
import { MissingError, RuleError } from '../../errors';
import { competitionSource } from '../competitions/competitions.repository';
import { listEntriesOfSubmission, pointEntrySource } from '../point-entries/point-entries.repository';
import { logPoints, withdrawEntry } from '../point-entries/point-entries.service';
import { findEarlierCreate } from '../sync/sync.repeats';
import { requireVisible } from '../sync/sync.source';

function findStandingEntry({ db }: FamilyContext, submission: Submission): PointEntry | undefined {
  return listEntriesOfSubmission(db, submission.id).find(isStanding);
}

/** A refused entry leaves the approval standing, and the answer carries the reason. */
export function logApprovalPoints(
  context: FamilyContext,
  approved: Submission,
  points: ApprovalPoints,
): ApprovalAnswer {
  if (findEarlierCreate(context, pointEntrySource, points.id)) {
    return { ...approved, pointsRefusal: 'points-sent-before' };
  }
  const jobId = approved.kind === 'job' ? approved.itemId : null;
  try {
    logPoints(context, { ...points, memberId: approved.childId }, { submissionId: approved.id, jobId });
    return approved;
  } catch (error) {
    const isRefusal = error instanceof RuleError || error instanceof MissingError;
    if (!isRefusal) throw error;
    return { ...approved, pointsRefusal: error.code };
  }
}

/** A second approval logs nothing, so its points count only if it is a retry of the first. */
export function answerRepeatedApproval(
  context: FamilyContext,
  approved: Submission,
  points: ApprovalPoints,
): ApprovalAnswer {
  const isRetry = findStandingEntry(context, approved)?.id === points.id;
  return isRetry ? approved : { ...approved, pointsRefusal: 'already-decided' };
}

export function withdrawApprovalPoints(context: FamilyContext, submission: Submission): void {
  const entry = findStandingEntry(context, submission);
  if (!entry) return;
  const competition = requireVisible(context, competitionSource, entry.competitionId);
  if (!isRunning(competition, context.now)) throw new RuleError('undo-points-final');
  withdrawEntry(context, entry.id);
}
