// The zero of each set of digits that people type: Arabic-Indic, Persian, Devanagari and full-width.
const ZEROS = [0x0660, 0x06f0, 0x0966, 0xff10];
const OTHER_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f\uff10-\uff19]/g;

// Pasting from a right-to-left chat brings these invisible marks along.
const DIRECTION_MARKS = /[\u061c\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

function toLatinDigit(digit: string): string {
  const code = digit.charCodeAt(0);
  const zero = Math.max(...ZEROS.filter((candidate) => candidate <= code));
  return String(code - zero);
}

/** A number, code or address as typed on any keyboard, in its plain form. */
export function plainForm(typed: string): string {
  return typed.normalize('NFKC').replace(DIRECTION_MARKS, '').replace(OTHER_DIGITS, toLatinDigit).trim();
}

export function plainCode(typed: string): string {
  return plainForm(typed)
    .replace(/[\s\-\u2010-\u2015]/g, '')
    .toUpperCase();
}

/** Reads a typed whole number, with or without thousands separators. Anything else is NaN. */
export function parseWholeNumber(typed: string): number {
  const text = plainForm(typed);
  const isWhole = /^\d+$/.test(text) || /^[1-9]\d{0,2}([ ,.'\u066c]\d{2,3})*[ ,.'\u066c]\d{3}$/.test(text);
  return isWhole ? Number(text.replace(/\D/g, '')) : NaN;
}
