import {
  applyAchievementEdit,
  buildAchievement,
  type AchievementEdit,
  type NewAchievement,
} from '@duckrow/domain/achievements';
import { findRecord } from '../../../store/records';
import type { Edit, WriteKinds } from '../write-kind';

export interface AchievementWrites {
  createAchievement: NewAchievement;
  editAchievement: Edit<AchievementEdit>;
}

export const achievementWrites: WriteKinds<AchievementWrites> = {
  createAchievement: {
    label: 'achievements.new',
    creates: 'achievements',
    request: (achievement) => ({ method: 'POST', url: '/achievements', data: achievement }),
    show: (draft, achievement, origin) => draft.put('achievements', buildAchievement(achievement, origin)),
    words: (achievement) => [achievement.title, achievement.description],
  },
  editAchievement: {
    label: 'achievements.unsentEdit',
    request: ({ id, changes }) => ({ method: 'PATCH', url: `/achievements/${id}`, data: changes }),
    show: (draft, { id, changes }) =>
      draft.change('achievements', id, (achievement) => applyAchievementEdit(achievement, changes)),
    words: ({ id, changes }, records) => [
      changes.title ?? findRecord(records, 'achievements', id)?.title,
      changes.description,
    ],
  },
};
