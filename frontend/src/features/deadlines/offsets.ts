import { MAX_OFFSET_MIN } from '@duckrow/domain/deadlines';
import { wholeNumber } from '@duckrow/domain/fields';
import { DAY, HOUR, MINUTE, WEEK } from '@duckrow/domain/time/instants';
import type { TFunction } from 'i18next';
import { z } from 'zod';

export const OFFSET_UNITS = ['minutes', 'hours', 'days', 'weeks'] as const;

export const MINUTES_IN = { minutes: 1, hours: HOUR / MINUTE, days: DAY / MINUTE, weeks: WEEK / MINUTE };

/** An offset in the largest unit that divides it, as in "3 days before". */
export function describeOffset(offsetMin: number, t: TFunction): string {
  const unit = OFFSET_UNITS.filter((each) => offsetMin % MINUTES_IN[each] === 0).at(-1) ?? 'minutes';
  return t(`deadlineAlerts.before.${unit}`, { count: offsetMin / MINUTES_IN[unit] });
}

/** Turns a typed amount and its unit into minutes. An amount that is too high is told the limit in its own unit. */
export const customOffsetSchema = z
  .object({ amount: wholeNumber(1, Infinity), unit: z.enum(OFFSET_UNITS) })
  .superRefine(({ amount, unit }, context) => {
    const maximum = Math.floor(MAX_OFFSET_MIN / MINUTES_IN[unit]);
    if (amount > maximum) context.addIssue({ code: 'too_big', origin: 'number', maximum, path: ['amount'] });
  })
  .transform(({ amount, unit }) => ({ offsetMin: amount * MINUTES_IN[unit] }));
