import type { WriteKinds } from '../write-kind';

export interface AchievementWrites {}

export const achievementWrites: WriteKinds<AchievementWrites> = {};
