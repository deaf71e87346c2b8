import type { Reviewable } from '../submissions/submissions.reviewable';

export const reviewableAchievement: Reviewable = {
  titleOf: () => '',
  follow: () => {},
  listCurrent: () => [],
};
