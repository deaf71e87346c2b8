import type { Achievement } from '@duckrow/domain/achievements';
import { eq } from 'drizzle-orm';
import type { FamilyScope } from '../../context';
import { selectAllBy, selectOneBy, upsertInto } from '../../db/statements';
import { logChange, logRemoval } from '../sync/sync.repository';
import { isInAudience, type RecordSource } from '../sync/sync.source';
import { achievements } from './achievements.table';

export const findAchievement = selectOneBy(achievements, achievements.id);
export const listAchievementsOfChild = selectAllBy(achievements, achievements.childId);
export const listAchievementsCreatedBy = selectAllBy(achievements, achievements.createdBy);
const selectByFamily = selectAllBy(achievements, achievements.familyId);
const upsertAchievement = upsertInto(achievements);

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
  scope.db.delete(achievements).where(eq(achievements.id, id)).run();
  logRemoval(scope, 'achievements', id);
}
