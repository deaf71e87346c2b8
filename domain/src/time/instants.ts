/** An ISO instant in UTC with milliseconds, so that two of them compare correctly as text. */
export type Instant = string;

export interface Clock {
  now: () => Instant;
}

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
export const WEEK = 7 * DAY;

export function toInstant(milliseconds: number): Instant {
  return new Date(milliseconds).toISOString();
}

/** Adds elapsed time, which a clock change does not stretch or shorten. */
export function addTime(instant: Instant, milliseconds: number): Instant {
  return toInstant(Date.parse(instant) + milliseconds);
}

/** Milliseconds from one instant to another; negative when `to` is the earlier one. */
export function timeBetween(from: Instant, to: Instant): number {
  return Date.parse(to) - Date.parse(from);
}

export const systemClock: Clock = { now: () => toInstant(Date.now()) };
