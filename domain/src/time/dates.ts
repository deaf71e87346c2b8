import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { getISODay } from 'date-fns/getISODay';

/** `YYYY-MM-DD`: a day on the calendar, in no zone. */
export type PlainDate = string;

/** `HH:mm` on a 24-hour clock. */
export type TimeOfDay = string;

/** 1 is Monday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** The date as date-fns and the pickers take it. Noon, because some zones skip midnight. */
export function toLocalNoon(date: PlainDate): Date {
  return new Date(`${date}T12:00:00`);
}

export function toPlainDate(localDate: Date): PlainDate {
  return formatISO(localDate, { representation: 'date' });
}

export function shiftDate(date: PlainDate, days: number): PlainDate {
  return toPlainDate(addDays(toLocalNoon(date), days));
}

export function daysBetween(from: PlainDate, to: PlainDate): number {
  return differenceInCalendarDays(toLocalNoon(to), toLocalNoon(from));
}

export function weekdayOf(date: PlainDate): number {
  return getISODay(toLocalNoon(date));
}

export function mondayOf(date: PlainDate): PlainDate {
  return shiftDate(date, 1 - weekdayOf(date));
}

export function datesFrom(first: PlainDate, count: number): PlainDate[] {
  return Array.from({ length: count }, (_, index) => shiftDate(first, index));
}
