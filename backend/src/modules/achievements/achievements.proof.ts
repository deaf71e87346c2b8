import type { Achievement } from '@duckrow/domain/achievements';
import type { Submission } from '@duckrow/domain/submissions';
import type { FamilyScope } from '../../context';
import { MissingError } from '../../errors';
import type { Reviewable } from '../submissions/submissions.reviewable';
import { achievementSource, findAchievement, saveAchievement } from './achievements.repository';

function achievementOf({ db }: FamilyScope, submission: Submission): Achievement {
  const achievement = findAchievement(db, submission.itemId);
  if (!achievement) throw new MissingError();
  return achievement;
}

export const reviewableAchievement: Reviewable = {
  titleOf: (scope, submission) => achievementOf(scope, submission).title,

  follow(scope, submission) {
    const { status, photoPath, comment } = submission;
    saveAchievement(scope, { ...achievementOf(scope, submission), status, photoPath, comment });
  },

  listCurrent: (scope) =>
    achievementSource.listCurrent(scope).map(({ id }) => ({ kind: 'achievement', itemId: id })),
};
