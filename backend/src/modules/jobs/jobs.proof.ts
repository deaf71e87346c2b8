import { MissingError } from '../../errors';
import type { ProofOpener, Reviewable } from '../submissions/submissions.reviewable';

export const openJobProof: ProofOpener = () => {
  throw new MissingError();
};
export const reviewableJob: Reviewable = { titleOf: () => '', follow: () => {}, listCurrent: () => [] };
