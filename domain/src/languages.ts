export const LANGUAGES = ['en', 'fr', 'de', 'es', 'ru', 'hi', 'ar', 'zh'] as const;

export type Language = (typeof LANGUAGES)[number];
