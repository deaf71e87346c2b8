import { z } from 'zod';
import type { ErrorCode } from './errors';
import { toInstant } from './time/instants';
import { isTimeZone } from './time/zones';
import { parseWholeNumber, plainCode } from './typed-text';

export const MAX_TITLE_LENGTH = 80;
const MAX_NOTE_LENGTH = 500;

interface Refusal {
  params: { code: ErrorCode };
  path?: string[];
}

/** Options for `refine` that name the failure by an error code, which the server sends and a form translates. */
export function refusal(code: ErrorCode, field?: string): Refusal {
  return field ? { params: { code }, path: [field] } : { params: { code } };
}

export function requiredText(maximum: number): z.ZodString {
  return z.string().trim().min(1).max(maximum);
}

/** Text that may be left blank, which is stored as null. */
export function blankableText(maximum: number): z.ZodType<string | null, string | null> {
  return z
    .string()
    .trim()
    .max(maximum)
    .nullable()
    .transform((text) => text || null);
}

/** A whole number, given as a number or as typed text in any of the supported digits. */
export function wholeNumber(minimum: number, maximum: number): z.ZodType<number, number | string> {
  return z
    .union([z.number(), z.string().transform(parseWholeNumber)])
    .pipe(z.number().min(minimum).max(maximum).int());
}

function isWithinOurCenturies(isoText: string): boolean {
  return isoText >= '1900' && isoText < '2200';
}

export const idField = z.guid().toLowerCase();
export const titleField = requiredText(MAX_TITLE_LENGTH);
export const noteField = blankableText(MAX_NOTE_LENGTH);
export const codeField = z.string().overwrite(plainCode).min(1).max(32);
export const mediaPathField = z.string().min(1).max(200);
export const weekdayField = z.number().int().min(1).max(7);
export const timeField = z.iso.time({ precision: -1 });
export const dateField = z.iso.date().refine(isWithinOurCenturies, refusal('date-out-of-range'));
export const timeZoneField = z.string().trim().refine(isTimeZone, refusal('unknown-time-zone'));

export const instantField = z.iso
  .datetime({ offset: true })
  .refine(isWithinOurCenturies, refusal('date-out-of-range'))
  .transform((text) => toInstant(Date.parse(text)));
