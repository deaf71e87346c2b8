import { randomUUID } from 'node:crypto';
import type { Achievement } from '@duckrow/domain/achievements';
import type { Proof, Submission } from '@duckrow/domain/submissions';
import type { Instant } from '@duckrow/domain/time/instants';
import type { FamilyContext, FamilyScope } from '../../context';
import { findUpload } from '../media/media.repository';
import { attachMedia, handOverMedia, releaseMedia } from '../media/media.service';
import { requireChildOfFamily } from '../members/members.guards';
import { deleteSubmissionRow, listTries } from '../submissions/submissions.repository';
import { queueForReview } from '../submissions/submissions.service';

function triesWithCurrentPhoto({ db }: FamilyScope, { id, photoPath }: Achievement): Submission[] {
  return listTries(db, { kind: 'achievement', itemId: id }).filter((sent) => sent.photoPath === photoPath);
}

/** The current photo belongs to the achievement, not to its try, so that the family sees it once approved. */
export function attachPhoto(context: FamilyContext, { id, photoPath }: Achievement): void {
  attachMedia(context, photoPath, 'photo', { collection: 'achievements', recordId: id });
}

/** A photo that has had a verdict stays with that try, out of the siblings' sight. Any other is deleted. */
export function retirePhoto(scope: FamilyScope, achievement: Achievement): void {
  const decided = triesWithCurrentPhoto(scope, achievement).find(({ status }) => status !== 'pending');
  if (decided) handOverMedia(scope, achievement.id, { collection: 'submissions', recordId: decided.id });
  else releaseMedia(scope, achievement.id);
}

/** A waiting try is replaced rather than changed, so a verdict from a stale screen finds nothing to approve. */
export function sendForReview(context: FamilyContext, achievement: Achievement, takenAt?: Instant): void {
  const { id: itemId, childId, photoPath } = achievement;
  const earlier = triesWithCurrentPhoto(context, achievement);
  const proof: Proof = {
    id: randomUUID(),
    kind: 'achievement',
    itemId,
    photoPath,
    takenAt: earlier[0]?.takenAt ?? takenAt ?? context.now,
  };

  const waiting = listTries(context.db, proof).find(({ status }) => status === 'pending');
  if (waiting) deleteSubmissionRow(context, waiting.id);

  const keepsReviewedPhoto = earlier.some(({ status }) => status !== 'pending');
  const newPhoto = keepsReviewedPhoto ? undefined : findUpload(context.db, photoPath);
  queueForReview(context, requireChildOfFamily(context, childId), proof, newPhoto);
}
