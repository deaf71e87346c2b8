import { addYears } from 'date-fns/addYears';
import { z } from 'zod';
import { dateField, idField, titleField } from './fields';
import { sortBy } from './lists';
import type { FamilyRecord, Origin } from './records';
import { daysBetween, toLocalNoon, toPlainDate, type PlainDate } from './time/dates';

export interface Countdown extends FamilyRecord {
  title: string;
  date: PlainDate;
  yearly: boolean;
}

export const countdownDetailsSchema = z.object({ title: titleField, date: dateField, yearly: z.boolean() });
export const newCountdownSchema = countdownDetailsSchema.extend({ id: idField });
export const countdownEditSchema = countdownDetailsSchema.partial();

export type NewCountdown = z.output<typeof newCountdownSchema>;
export type CountdownEdit = z.output<typeof countdownEditSchema>;

export function buildCountdown(input: NewCountdown, origin: Origin): Countdown {
  return { ...input, familyId: origin.family.id };
}

export function applyCountdownEdit(countdown: Countdown, edit: CountdownEdit): Countdown {
  return { ...countdown, ...edit };
}

function yearOf(date: PlainDate): number {
  return Number(date.slice(0, 4));
}

/** 29 February falls on the 28th in a year without one. */
function anniversaryIn(year: number, date: PlainDate): PlainDate {
  return toPlainDate(addYears(toLocalNoon(date), year - yearOf(date)));
}

/** The date being counted to, which is in the past only for a one-off that is over. */
export function nextOccurrence({ date, yearly }: Countdown, today: PlainDate): PlainDate {
  if (!yearly || date >= today) return date;
  const thisYears = anniversaryIn(yearOf(today), date);
  return thisYears >= today ? thisYears : anniversaryIn(yearOf(today) + 1, date);
}

/** 0 on the day itself, and negative once a one-off is over. */
export function daysLeft(countdown: Countdown, today: PlainDate): number {
  return daysBetween(today, nextOccurrence(countdown, today));
}

/** The countdowns that are not over, soonest first. */
export function upcomingCountdowns(countdowns: readonly Countdown[], today: PlainDate): Countdown[] {
  const upcoming = countdowns.filter(({ date, yearly }) => yearly || date >= today);
  return sortBy(upcoming, (countdown) => nextOccurrence(countdown, today));
}

/** The dates that a countdown falls on within a range, both ends included. */
export function occurrencesBetween(countdown: Countdown, first: PlainDate, last: PlainDate): PlainDate[] {
  const dates: PlainDate[] = [];
  let date = nextOccurrence(countdown, first);
  while (first <= date && date <= last) {
    dates.push(date);
    if (!countdown.yearly) break;
    date = anniversaryIn(yearOf(date) + 1, countdown.date);
  }
  return dates;
}
