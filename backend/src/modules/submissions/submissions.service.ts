import type { Member } from '@duckrow/domain/members';
import {
  buildSubmission,
  type NewSubmission,
  type Proof,
  type Submission,
} from '@duckrow/domain/submissions';
import type { FamilyContext, FamilyScope } from '../../context';
import { RuleError } from '../../errors';
import { attachMedia } from '../media/media.service';
import type { Upload } from '../media/media.table';
import { requireActingFor } from '../members/members.guards';
import { listParents } from '../members/members.repository';
import { queuePush } from '../push/push.service';
import { PROOF_OPENERS, REVIEWABLES } from './submissions.kinds';
import { scheduleNudge } from './submissions.nudge';
import { hasSentSamePhoto, listTries, saveSubmission } from './submissions.repository';

/** Saves an item's latest try, and makes the item show it. */
export function saveLatestTry(scope: FamilyScope, submission: Submission): Submission {
  REVIEWABLES[submission.kind].follow(scope, submission);
  if (submission.status === 'pending') scheduleNudge(scope, submission);
  return saveSubmission(scope, submission);
}

/** Puts a try in the approval queue and tells the parents. `newPhoto` is left out when the try keeps the last one's. */
export function queueForReview(
  context: FamilyContext,
  child: Member,
  proof: Proof,
  newPhoto?: Upload,
): Submission {
  const tryNumber = (listTries(context.db, proof).at(-1)?.tryNumber ?? 0) + 1;
  const submission = saveLatestTry(context, {
    ...buildSubmission({ ...proof, childId: child.id, tryNumber }, context),
    repeatsPhoto: newPhoto !== undefined && hasSentSamePhoto(context.db, child.id, newPhoto),
  });

  const otherParents = listParents(context).filter((parent) => parent.id !== context.member.id);
  queuePush(context, otherParents, {
    topic: 'photos',
    text: 'photoSent',
    values: { name: child.displayName, title: REVIEWABLES[proof.kind].titleOf(context, submission) },
    link: { kind: 'submission', id: submission.id },
  });
  return submission;
}

export function submitProof(context: FamilyContext, proof: NewSubmission): Submission {
  const { childId, isWanted } = PROOF_OPENERS[proof.kind](context, proof);
  const child = requireActingFor(context, childId);
  if (!isWanted) throw new RuleError('proof-not-wanted');
  const photo = attachMedia(context, proof.photoPath, 'photo', {
    collection: 'submissions',
    recordId: proof.id,
  });
  return queueForReview(context, child, proof, photo);
}
