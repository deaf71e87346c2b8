import { tzOffset } from '@date-fns/tz/tzOffset';
import type { PlainDate, TimeOfDay } from './dates';
import { DAY, MINUTE, toInstant, type Instant } from './instants';

export interface WallClock {
  date: PlainDate;
  time: TimeOfDay;
}

function askOffset(zone: string, at: number): number {
  const minutes = tzOffset(zone, new Date(at));
  if (Number.isNaN(minutes)) throw new RangeError(`No offset is known for the time zone ${zone}`);
  return minutes * MINUTE;
}

// Each question to Intl crosses into native code on a phone, so a day's answer is remembered.
const midnightOffsets = new Map<string, number>();

function offsetAtUtcMidnight(zone: string, day: number): number {
  const key = `${zone} ${day}`;
  const offset = midnightOffsets.get(key) ?? askOffset(zone, day * DAY);
  midnightOffsets.set(key, offset);
  return offset;
}

function offsetAt(zone: string, at: number): number {
  const day = Math.floor(at / DAY);
  const offset = offsetAtUtcMidnight(zone, day);
  const clocksChangeThatDay = offset !== offsetAtUtcMidnight(zone, day + 1);
  return clocksChangeThatDay ? askOffset(zone, at) : offset;
}

/** What the clocks in a zone show at an instant. */
export function wallClockAt(instant: Instant, zone: string): WallClock {
  const at = Date.parse(instant);
  const shown = toInstant(at + offsetAt(zone, at));
  return { date: shown.slice(0, 10), time: shown.slice(11, 16) };
}

export function dateAt(instant: Instant, zone: string): PlainDate {
  return wallClockAt(instant, zone).date;
}

/** When the clocks in a zone show a time. A skipped time moves forward; a repeated one is its first occurrence. */
export function instantAt(date: PlainDate, time: TimeOfDay, zone: string): Instant {
  const shown = Date.parse(`${date}T${time}:00Z`);
  const byOldOffset = shown - offsetAt(zone, shown - DAY);
  const byNewOffset = shown - offsetAt(zone, shown + DAY);
  const occurrence = [byOldOffset, byNewOffset].find((at) => at + offsetAt(zone, at) === shown);
  return toInstant(occurrence ?? byOldOffset);
}

export function isTimeZone(zone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone: zone });
    return true;
  } catch {
    return false;
  }
}
