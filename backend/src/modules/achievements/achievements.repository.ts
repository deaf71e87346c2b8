import type { Achievement } from '@duckrow/domain/achievements';
import type { FamilyScope } from '../../context';
import { deleteFrom, selectAllBy, selectOneBy, upsertInto } from '../../db/statements';
import { logChange, logRemoval } from '../sync/sync.repository';
import { isInAudience, type RecordSource } from '../sync/sync.source';
import { achievements } from './achievements.table';

export const findAchievement = selectOneBy(achievements, achievements.id);
export const listAchievementsOfChild = selectAllBy(achievements, achievements.childId);
export const listAchievementsCreatedBy = selectAllBy(achievements, achievements.createdBy);
const selectByFamily = selectAllBy(achievements, achievements.familyId);
const upsertAchievement = upsertInto(achievements);
const deleteById = deleteFrom(achievements);

export const achievementSource: RecordSource<Achievement> = {
  collection: 'achievements',
  find: findAchievement,
  listCurrent: ({ db, family }) => selectByFamily(db, family.id),
  audienceOf: ({ status, childId }) => (status === 'approved' ? 'everyone' : [childId]),
  redact: (achievement, viewer) =>
    isInAudience(viewer, [achievement.childId]) ? achievement : { ...achievement, comment: null },
};

export function saveAchievement(scope: FamilyScope, achievement: Achievement): Achievement {
  upsertAchievement(scope.db, achievement);
  logChange(scope, achievementSource, achievement);
  return achievement;
}

export function deleteAchievementRow(scope: FamilyScope, id: string): void {
  deleteById(scope.db, id);
  logRemoval(scope, 'achievements', id);
}
