import type { NewSubmission, ProofSubject, Submission } from '@duckrow/domain/submissions';
import type { FamilyContext, FamilyScope } from '../../context';

/** Finds the item that a new photo is for, and says whose it is and whether it takes a photo now. */
export type ProofOpener = (
  context: FamilyContext,
  proof: NewSubmission,
) => { childId: string; isWanted: boolean };

/** What the one approval queue needs from each kind of item that goes through it. */
export interface Reviewable {
  titleOf: (scope: FamilyScope, submission: Submission) => string;
  /** Makes the item show its latest submission. Throws if the item's own rules forbid the step. */
  follow: (scope: FamilyScope, submission: Submission) => void;
  /** The cached items that have tries, all of which are cached with them. */
  listCurrent: (scope: FamilyScope) => ProofSubject[];
}
