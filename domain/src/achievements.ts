import { z } from 'zod';
import type { CreatedRecord } from './creators';
import { idField, instantField, mediaPathField, noteField, titleField } from './fields';
import type { Origin } from './records';
import type { Submission } from './submissions';
import type { Instant } from './time/instants';

export interface Achievement extends CreatedRecord {
  title: string;
  description: string | null;
  photoPath: string;
  status: Submission['status'];
  /** The parent's comment on the latest try. Siblings never receive it. */
  comment: string | null;
  createdAt: Instant;
}

const achievementDetailsSchema = z.object({
  title: titleField,
  description: noteField.optional(),
  photoPath: mediaPathField,
  /** When the photo was taken, by the phone's clock. It is kept on the submission. */
  takenAt: instantField.optional(),
});

export const newAchievementSchema = achievementDetailsSchema.extend({ id: idField, childId: idField });
export const achievementEditSchema = achievementDetailsSchema.partial();

export type NewAchievement = z.output<typeof newAchievementSchema>;
export type AchievementEdit = z.output<typeof achievementEditSchema>;

export function buildAchievement(input: NewAchievement, origin: Origin): Achievement {
  return {
    id: input.id,
    familyId: origin.family.id,
    childId: input.childId,
    title: input.title,
    description: input.description ?? null,
    photoPath: input.photoPath,
    status: 'pending',
    comment: null,
    createdBy: origin.member.id,
    createdAt: origin.now,
  };
}

/** Any change sends it back to pending. An edit that changes nothing returns the very same achievement. */
export function applyAchievementEdit(achievement: Achievement, edit: AchievementEdit): Achievement {
  const { title, description, photoPath } = { ...achievement, ...edit };
  const isUnchanged =
    title === achievement.title &&
    description === achievement.description &&
    photoPath === achievement.photoPath;
  if (isUnchanged) return achievement;
  return { ...achievement, title, description, photoPath, status: 'pending', comment: null };
}
