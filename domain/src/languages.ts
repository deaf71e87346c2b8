export const LANGUAGES = ['en', 'fr', 'de', 'es', 'ru', 'hi', 'ar', 'zh'] as const;

export type Language = (typeof LANGUAGES)[number];

export function hasArabic(text: string): boolean {
  return /[\u0600-\u06ff]/.test(text);
}

/** Within Arabic, a name in another script must not pull the words and numbers beside it out of order. */
export function isolateFromArabic(text: string): string {
  return hasArabic(text) ? text : `\u2068${text}\u2069`;
}
