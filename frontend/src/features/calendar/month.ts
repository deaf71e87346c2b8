import { groupBy, inRows, sortBy } from '@duckrow/domain/lists';
import { datesFrom, daysBetween, shiftDate, weekdayOf, type PlainDate } from '@duckrow/domain/time/dates';
import type { Viewpoint } from '../mirrors/viewpoint';
import { listDatedEntries } from './dated-entries';
import { covers, type CalendarEntry, type EntryKind } from './entry';
import { listWeeklyEntries } from './weekly-entries';

export interface CalendarDay {
  date: PlainDate;
  /** The terms and holidays that the day lies in. */
  periods: CalendarEntry[];
  /** The rest: what fills the day, and then what has a time. */
  entries: CalendarEntry[];
}

/** A month goes by its first day. */
export function monthOf(date: PlainDate): PlainDate {
  return `${date.slice(0, 7)}-01`;
}

export function monthBefore(month: PlainDate): PlainDate {
  return monthOf(shiftDate(month, -1));
}

export function monthAfter(month: PlainDate): PlainDate {
  return monthOf(shiftDate(month, 31));
}

/** Each day of a month with its entries of these kinds. */
export function listDays(viewpoint: Viewpoint, month: PlainDate, kinds: readonly EntryKind[]): CalendarDay[] {
  const range = { firstDay: month, lastDay: shiftDate(monthAfter(month), -1) };
  const wanted = [...listDatedEntries(viewpoint, range), ...listWeeklyEntries(viewpoint, range)].filter(
    ({ link }) => kinds.includes(link.kind),
  );
  const sorted = sortBy(wanted, ({ at, title, link }) => `${at ?? ''} ${title} ${link.id}`);
  const periods = sorted.filter((entry) => entry.periodKind);
  const othersByDate = groupBy(
    sorted.filter((entry) => !entry.periodKind),
    (entry) => entry.firstDay,
  );

  return datesFrom(month, daysBetween(month, monthAfter(month))).map((date) => ({
    date,
    periods: periods.filter((period) => covers(period, date)),
    entries: othersByDate.get(date) ?? [],
  }));
}

/** The days from a date on that have something to list. A period is listed once, on the first of them that it covers. */
export function toAgenda(days: CalendarDay[], from: PlainDate): CalendarDay[] {
  return days
    .filter(({ date }) => date >= from)
    .map((day) => ({
      ...day,
      periods: day.periods.filter(({ firstDay }) => [firstDay, from].includes(day.date)),
    }))
    .filter((day) => countOn(day) > 0);
}

export function countOn({ periods, entries }: CalendarDay): number {
  return periods.length + entries.length;
}

/** Rows of seven from Monday, with gaps where a row reaches into another month. */
export function toWeekRows(month: PlainDate, days: CalendarDay[]): (CalendarDay | undefined)[][] {
  const gaps = Array.from({ length: weekdayOf(month) - 1 }, () => undefined);
  return inRows([...gaps, ...days], 7);
}
