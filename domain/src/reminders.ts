import type { FamilyRecord } from './records';

export const reminderErrors = {};

export type Reminder = FamilyRecord;
