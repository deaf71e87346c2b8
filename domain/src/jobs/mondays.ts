import { historyCutoff } from '../sync';
import { daysBetween, mondayOf, shiftDate, type PlainDate } from '../time/dates';
import type { Instant } from '../time/instants';
import { dateAt } from '../time/zones';

/** The Monday of the week that a zone is in at an instant. */
export function weekAt(instant: Instant, zone: string): PlainDate {
  return mondayOf(dateAt(instant, zone));
}

export function shiftWeek(weekOf: PlainDate, weeks: number): PlainDate {
  return shiftDate(weekOf, weeks * 7);
}

export function weeksBetween(from: PlainDate, to: PlainDate): number {
  return daysBetween(from, to) / 7;
}

/** Includes both ends, and is empty when `last` comes before `first`. */
export function listMondays(first: PlainDate, last: PlainDate): PlainDate[] {
  return Array.from({ length: weeksBetween(first, last) + 1 }, (_, index) => shiftWeek(first, index));
}

/** The oldest week that a phone holds whole. It has to ask the server for an earlier one. */
export function firstCachedWeek(now: Instant, zone: string): PlainDate {
  return shiftWeek(weekAt(historyCutoff(now), zone), 1);
}
