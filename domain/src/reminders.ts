import { z } from 'zod';
import { idField, mediaPathField, refusal, timeField, titleField, weekdayField } from './fields';
import type { SchoolDate } from './periods';
import type { FamilyRecord, Origin } from './records';
import { WEEKDAYS, type TimeOfDay } from './time/dates';

export const MAX_CLIP_SECONDS = 60;
const REMINDER_KINDS = ['text', 'voice'] as const;
export const REMINDER_SCOPES = ['always', 'term', 'holiday', 'both'] as const;

export const reminderErrors = {
  'clip-required': 'A voice reminder needs a recording.',
};

export type ReminderKind = (typeof REMINDER_KINDS)[number];
export type ReminderScope = (typeof REMINDER_SCOPES)[number];

export interface Reminder extends FamilyRecord {
  targetMemberId: string;
  title: string;
  kind: ReminderKind;
  audioPath: string | null;
  time: TimeOfDay;
  weekdays: number[];
  scope: ReminderScope;
  active: boolean;
}

export function hasClipIfVoice(reminder: { kind: ReminderKind; audioPath?: string | null }): boolean {
  return reminder.kind === 'text' || Boolean(reminder.audioPath);
}

const reminderFields = z.object({
  targetMemberId: idField,
  title: titleField,
  kind: z.enum(REMINDER_KINDS),
  audioPath: mediaPathField.nullish(),
  time: timeField,
  weekdays: z
    .array(weekdayField)
    .min(1)
    .transform((picked) => WEEKDAYS.filter((weekday) => picked.includes(weekday))),
  scope: z.enum(REMINDER_SCOPES),
  active: z.boolean().optional(),
});

export const reminderDetailsSchema = reminderFields.refine(
  hasClipIfVoice,
  refusal('clip-required', 'audioPath'),
);
export const newReminderSchema = reminderDetailsSchema.safeExtend({ id: idField });
export const reminderEditSchema = reminderFields.partial();

export type NewReminder = z.output<typeof newReminderSchema>;
export type ReminderEdit = z.output<typeof reminderEditSchema>;

function withoutUnusedClip(reminder: Reminder): Reminder {
  return reminder.kind === 'text' ? { ...reminder, audioPath: null } : reminder;
}

export function buildReminder(input: NewReminder, origin: Origin): Reminder {
  return withoutUnusedClip({
    ...input,
    familyId: origin.family.id,
    audioPath: input.audioPath ?? null,
    active: input.active ?? true,
  });
}

export function applyReminderEdit(reminder: Reminder, edit: ReminderEdit): Reminder {
  // A new recording is kept even if the other parent has switched the reminder to text meanwhile.
  const kind = edit.kind ?? (edit.audioPath ? 'voice' : reminder.kind);
  return withoutUnusedClip({ ...reminder, ...edit, kind });
}

export function reminderFiresOn(reminder: Reminder, { weekday, isTerm, isHoliday }: SchoolDate): boolean {
  if (!reminder.active || !reminder.weekdays.includes(weekday)) return false;
  if (reminder.scope === 'term') return isTerm;
  if (reminder.scope === 'holiday') return isHoliday;
  return true;
}
