import type { WriteKinds } from '../write-kind';

export interface ReminderWrites {}

export const reminderWrites: WriteKinds<ReminderWrites> = {};
