import type { JobWeek } from '@duckrow/domain/jobs/jobs';
import type { ItemLink } from '@duckrow/domain/notifications';
import type { PeriodKind } from '@duckrow/domain/periods';
import type { PlainDate } from '@duckrow/domain/time/dates';
import type { Instant } from '@duckrow/domain/time/instants';
import { dateAt } from '@duckrow/domain/time/zones';

export const ENTRY_KINDS = [
  'job',
  'reminder',
  'deadline',
  'timetable',
  'countdown',
  'competition',
  'period',
  'book',
] as const;

export type EntryKind = (typeof ENTRY_KINDS)[number];

/** Includes both ends. */
export interface DayRange {
  firstDay: PlainDate;
  lastDay: PlainDate;
}

interface Timing extends DayRange {
  /** Null for what fills whole days. */
  at: Instant | null;
}

/** One dated item, or one occurrence of an item that repeats. */
export interface CalendarEntry extends Timing {
  link: ItemLink & { kind: EntryKind };
  title: string;
  /** What the title alone does not say, such as "Test" or what to pack. */
  note?: string;
  /** Null for what belongs to the whole family. */
  memberId: string | null;
  week?: JobWeek;
  isDone?: boolean;
  periodKind?: PeriodKind;
}

export function idOfEntry({ link, firstDay }: CalendarEntry): string {
  return `${link.id}:${link.weekOf ?? firstDay}`;
}

export function allDay(date: PlainDate): Timing {
  return { firstDay: date, lastDay: date, at: null };
}

export function timedAt(at: Instant, zone: string): Timing {
  return { ...allDay(dateAt(at, zone)), at };
}

export function covers({ firstDay, lastDay }: DayRange, date: PlainDate): boolean {
  return firstDay <= date && date <= lastDay;
}

export function overlaps(one: DayRange, other: DayRange): boolean {
  return one.firstDay <= other.lastDay && other.firstDay <= one.lastDay;
}
