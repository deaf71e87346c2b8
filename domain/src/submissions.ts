import { z } from 'zod';
import { approvalPointsSchema } from './competitions/approval-points';
import type { ErrorCode } from './errors';
import { dateField, idField, instantField, mediaPathField, noteField } from './fields';
import type { FamilyRecord, Origin } from './records';
import type { Task } from './tasks';
import type { PlainDate } from './time/dates';
import { MINUTE, timeBetween, type Instant } from './time/instants';

const UNDO_MINUTES = 10;

export const submissionErrors = {
  'proof-not-wanted': 'A photo for this is waiting or has been approved already.',
  'already-decided': 'Another verdict on this photo came first.',
  'undo-too-late': `A verdict can be undone for ${UNDO_MINUTES} minutes.`,
  'undo-resubmitted': 'A newer photo has been sent since this verdict.',
  'undo-points-final': 'The points that came with this approval belong to a competition that has finished.',
  'points-sent-before': 'These points have been sent before, and are not counted again.',
};

export type SubmissionKind = 'task' | 'job' | 'achievement';
export type Verdict = 'approved' | 'declined';
export type ProofStatus = 'open' | 'submitted' | Verdict;

/** What a task or one week of a job shows of its latest submission. */
export interface ProofState {
  status: ProofStatus;
  photoPath: string | null;
  comment: string | null;
}

/** What a photo is proof of: a task, an achievement, or one week of a job. */
export interface ProofSubject {
  kind: SubmissionKind;
  itemId: string;
  weekOf?: PlainDate | null;
}

export interface Proof extends ProofSubject {
  id: string;
  photoPath: string;
  /** By the phone's clock. */
  takenAt: Instant;
}

/** One try at an item. */
export interface Submission extends FamilyRecord, Proof {
  childId: string;
  weekOf: PlainDate | null;
  /** 1 for the first try at the item. */
  tryNumber: number;
  receivedAt: Instant;
  /** Null once that member has left, as is `reviewedBy`. */
  sentBy: string | null;
  /** The child has sent this very photo before. */
  repeatsPhoto: boolean;
  status: 'pending' | Verdict;
  comment: string | null;
  reviewedBy: string | null;
  reviewedAt: Instant | null;
}

export const NO_PROOF: ProofState = { status: 'open', photoPath: null, comment: null };

const proofSchema = z.object({
  id: idField,
  itemId: idField,
  photoPath: mediaPathField,
  takenAt: instantField,
});

export const newSubmissionSchema = z.discriminatedUnion('kind', [
  proofSchema.extend({ kind: z.literal('task') }),
  // A parent who sends for a child names them, since the week may pass to another child meanwhile.
  proofSchema.extend({ kind: z.literal('job'), weekOf: dateField, childId: idField.optional() }),
]);

export const reviewSchema = z.object({ comment: noteField.optional() });
export const approvalSchema = reviewSchema.extend({ points: approvalPointsSchema.nullish() });

export type NewSubmission = z.output<typeof newSubmissionSchema>;
export type Review = z.output<typeof reviewSchema>;
export type Approval = z.output<typeof approvalSchema>;

export interface ApprovalAnswer extends Submission {
  /** Why the points that came with the approval were not counted. The approval stands all the same. */
  pointsRefusal?: ErrorCode;
}

export function buildSubmission(
  proof: Proof & Pick<Submission, 'childId' | 'tryNumber'>,
  origin: Origin,
): Submission {
  return {
    ...proof,
    familyId: origin.family.id,
    weekOf: proof.weekOf ?? null,
    receivedAt: origin.now,
    sentBy: origin.member.id,
    repeatsPhoto: false,
    status: 'pending',
    comment: null,
    reviewedBy: null,
    reviewedAt: null,
  };
}

export function proofStateOf({ status, photoPath, comment }: Submission): ProofState {
  return { status: status === 'pending' ? 'submitted' : status, photoPath, comment };
}

export function wantsProof(status: ProofStatus): boolean {
  return status === 'open' || status === 'declined';
}

export function isWithinUndoTime({ reviewedAt }: Submission, now: Instant): boolean {
  return reviewedAt !== null && timeBetween(reviewedAt, now) <= UNDO_MINUTES * MINUTE;
}

/** An entry in the history of approved work. */
export interface ApprovedWork extends Submission {
  title: string;
  /** The task, where the work was one, so that its reward shows and it can be assigned again. */
  task: Task | null;
}
