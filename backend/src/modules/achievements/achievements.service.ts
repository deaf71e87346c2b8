import {
  applyAchievementEdit,
  buildAchievement,
  type Achievement,
  type AchievementEdit,
  type NewAchievement,
} from '@duckrow/domain/achievements';
import { mayChangeRecord } from '@duckrow/domain/creators';
import type { FamilyContext, FamilyScope } from '../../context';
import { NoRightError } from '../../errors';
import { releaseMedia } from '../media/media.service';
import { requireActingFor } from '../members/members.guards';
import { deleteTriesOfItem } from '../submissions/submissions.removal';
import { requireVisible } from '../sync/sync.source';
import {
  achievementSource,
  deleteAchievementRow,
  listAchievementsCreatedBy,
  listAchievementsOfChild,
  saveAchievement,
} from './achievements.repository';
import { attachPhoto, retirePhoto, sendForReview } from './achievements.tries';

export function createAchievement(context: FamilyContext, input: NewAchievement): Achievement {
  requireActingFor(context, input.childId);
  const achievement = saveAchievement(context, buildAchievement(input, context));
  attachPhoto(context, achievement);
  sendForReview(context, achievement, input.takenAt);
  return achievement;
}

function requireOwnAchievement(context: FamilyContext, id: string): Achievement {
  const achievement = requireVisible(context, achievementSource, id);
  if (!mayChangeRecord(context.member, achievement)) throw new NoRightError();
  return achievement;
}

export function editAchievement(context: FamilyContext, id: string, edit: AchievementEdit): Achievement {
  const achievement = requireOwnAchievement(context, id);
  const edited = applyAchievementEdit(achievement, edit);
  if (edited === achievement) return achievement;

  if (edited.photoPath !== achievement.photoPath) {
    retirePhoto(context, achievement);
    attachPhoto(context, edited);
  }
  saveAchievement(context, edited);
  sendForReview(context, edited, edit.takenAt);
  return edited;
}

function deleteWithPhotos(scope: FamilyScope, { id }: Achievement): void {
  deleteTriesOfItem(scope, id);
  releaseMedia(scope, id);
  deleteAchievementRow(scope, id);
}

export function deleteAchievement(context: FamilyContext, id: string): void {
  deleteWithPhotos(context, requireOwnAchievement(context, id));
}

export function forgetMemberInAchievements(scope: FamilyScope, memberId: string): void {
  for (const own of listAchievementsOfChild(scope.db, memberId)) deleteWithPhotos(scope, own);
  for (const added of listAchievementsCreatedBy(scope.db, memberId))
    saveAchievement(scope, { ...added, createdBy: null });
}
