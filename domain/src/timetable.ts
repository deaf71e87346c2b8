import { z } from 'zod';
import { idField, refusal, timeField, titleField } from './fields';
import { toSchoolDate, type SchoolDate, type TermPeriod } from './periods';
import type { FamilyRecord, Origin } from './records';
import { datesFrom, shiftDate, type PlainDate, type TimeOfDay } from './time/dates';
import type { Instant } from './time/instants';
import { instantAt, type WallClock } from './time/zones';

export const SCHOOL_WEEKDAYS = [1, 2, 3, 4, 5];
export const MAX_BAG_ITEMS = 50;
export const DEFAULT_BAG_TIME = '19:00';
const NOON = '12:00';

// Far enough for Friday evening to see Monday.
const BAG_DAYS_AHEAD = 3;

export const timetableErrors = {
  'bag-limit': `A bag can hold at most ${MAX_BAG_ITEMS} items a day.`,
};

/** What one child packs for one weekday. */
export interface TimetableDay extends FamilyRecord {
  childId: string;
  weekday: number;
  items: string[];
  remindAt: TimeOfDay;
}

export interface Bag {
  date: PlainDate;
  day: TimetableDay;
}

export function fitsInBag(items: string[]): boolean {
  return items.length <= MAX_BAG_ITEMS;
}

export const timetableDayDetailsSchema = z.object({
  items: z.array(titleField).refine(fitsInBag, refusal('bag-limit')),
  remindAt: timeField.optional(),
});

export const newTimetableDaySchema = timetableDayDetailsSchema.extend({
  id: idField,
  childId: idField,
  weekday: z.literal(SCHOOL_WEEKDAYS),
});
export const timetableDayEditSchema = timetableDayDetailsSchema.partial();

export type NewTimetableDay = z.output<typeof newTimetableDaySchema>;
export type TimetableDayEdit = z.output<typeof timetableDayEditSchema>;

export function buildTimetableDay(input: NewTimetableDay, origin: Origin): TimetableDay {
  return { ...input, familyId: origin.family.id, remindAt: input.remindAt ?? DEFAULT_BAG_TIME };
}

export function applyTimetableDayEdit(day: TimetableDay, edit: TimetableDayEdit): TimetableDay {
  return { ...day, ...edit };
}

function without(items: string[], unwanted: string[]): string[] {
  const names = new Set(unwanted.map((item) => item.toLowerCase()));
  return items.filter((item) => !names.has(item.toLowerCase()));
}

/** Applies to a list what a parent who could not see it added to and took from their own copy. */
export function mergeBagItems(items: string[], copy: { before: string[]; after: string[] }): string[] {
  const kept = without(items, without(copy.before, copy.after));
  return [...kept, ...without(copy.after, kept)];
}

/** A time before noon means the school morning itself; a later one, the day before. */
export function ringsSameMorning(remindAt: TimeOfDay): boolean {
  return remindAt < NOON;
}

export function needsBagOn(day: TimetableDay, { weekday, isTerm }: SchoolDate): boolean {
  return isTerm && day.weekday === weekday && day.items.length > 0;
}

/** When the reminder rings for the date being packed for, or null if that date needs no bag. */
export function bagReminderAt(day: TimetableDay, packedFor: SchoolDate, zone: string): Instant | null {
  if (!needsBagOn(day, packedFor)) return null;
  const ringsOn = ringsSameMorning(day.remindAt) ? packedFor.date : shiftDate(packedFor.date, -1);
  return instantAt(ringsOn, day.remindAt, zone);
}

/** The bag that Home shows from one child's timetable: today's until noon, and then the next one. */
export function nextBag(
  days: readonly TimetableDay[],
  periods: readonly TermPeriod[],
  now: WallClock,
): Bag | null {
  const first = now.time < NOON ? now.date : shiftDate(now.date, 1);
  for (const date of datesFrom(first, BAG_DAYS_AHEAD)) {
    const schoolDate = toSchoolDate(date, periods);
    const day = days.find((candidate) => needsBagOn(candidate, schoolDate));
    if (day) return { date, day };
  }
  return null;
}
