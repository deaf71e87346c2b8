import { z } from 'zod';
import { idField, instantField, refusal, titleField, wholeNumber } from './fields';
import type { Member } from './members';
import type { FamilyRecord, Origin } from './records';
import { addTime, DAY, HOUR, MINUTE, WEEK, type Instant } from './time/instants';

export const DEADLINE_TYPES = ['assignment', 'test'] as const;
export const PRESET_OFFSETS_MIN = [WEEK, 3 * DAY, DAY, HOUR].map((lead) => lead / MINUTE);
const MAX_ALERTS = 10;
export const MAX_OFFSET_MIN = (365 * DAY) / MINUTE;

export const deadlineErrors = {
  'due-in-past': 'A due date cannot be in the past.',
  'alert-limit': `An assignment or test can have at most ${MAX_ALERTS} alerts.`,
};

export type DeadlineType = (typeof DEADLINE_TYPES)[number];

export interface Deadline extends FamilyRecord {
  childId: string;
  type: DeadlineType;
  subject: string;
  title: string;
  dueAt: Instant;
  /** How many minutes before `dueAt` each alert rings, earliest alert first. */
  offsetsMin: number[];
  /** Null once the parent who made it has left. */
  createdBy: string | null;
  done: boolean;
}

export const deadlineDetailsSchema = z.object({
  type: z.enum(DEADLINE_TYPES),
  subject: titleField,
  title: titleField,
  dueAt: instantField,
  offsetsMin: z
    .array(wholeNumber(1, MAX_OFFSET_MIN))
    .transform((offsets) => [...new Set(offsets)].sort((a, b) => b - a))
    .refine((offsets) => offsets.length <= MAX_ALERTS, refusal('alert-limit')),
});

export const newDeadlineSchema = deadlineDetailsSchema.extend({
  id: idField,
  childId: idField,
  /** By the phone's clock, so that one made offline can still arrive after its date. */
  createdAt: instantField.optional(),
});
export const deadlineEditSchema = deadlineDetailsSchema.extend({ done: z.boolean() }).partial();

export type NewDeadline = z.output<typeof newDeadlineSchema>;
export type DeadlineEdit = z.output<typeof deadlineEditSchema>;

export function wasPastWhenMade(input: Pick<NewDeadline, 'dueAt' | 'createdAt'>, now: Instant): boolean {
  return input.dueAt < now && input.dueAt < (input.createdAt ?? now);
}

export function buildDeadline({ createdAt, ...input }: NewDeadline, origin: Origin): Deadline {
  return { ...input, familyId: origin.family.id, createdBy: origin.member.id, done: false };
}

export function applyDeadlineEdit(deadline: Deadline, edit: DeadlineEdit): Deadline {
  return { ...deadline, ...edit };
}

/** Whether a member may edit or delete a deadline. On one that a parent made, a child can only tick "done". */
export function mayChangeDeadline(member: Member, deadline: Deadline): boolean {
  return member.role === 'parent' || deadline.createdBy === member.id;
}

/** When the alerts that are still to come ring, soonest first. */
export function deadlineAlerts({ dueAt, offsetsMin, done }: Deadline, now: Instant): Instant[] {
  if (done) return [];
  return offsetsMin.map((offset) => addTime(dueAt, -offset * MINUTE)).filter((ringsAt) => ringsAt > now);
}
