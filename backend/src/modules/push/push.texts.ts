import { isolateFromArabic, type Language } from '@duckrow/domain/languages';
import { createInstance } from 'i18next';
import ar from './locales/ar.json';
import de from './locales/de.json';
import en from './locales/en.json';
import es from './locales/es.json';
import fr from './locales/fr.json';
import hi from './locales/hi.json';
import ru from './locales/ru.json';
import zh from './locales/zh.json';

export type PushText = keyof typeof en;

const TEXTS: Record<Language, typeof en> = { ar, de, en, es, fr, hi, ru, zh };

// Every language has every text and none has a plural, so only i18next's interpolation is needed.
const i18n = createInstance();
void i18n.init({ initAsync: false, interpolation: { escapeValue: false } });

function isolateEach(values: Record<string, string>): Record<string, string> {
  return Object.fromEntries(Object.entries(values).map(([name, value]) => [name, isolateFromArabic(value)]));
}

export function writePush(
  text: PushText,
  values: Record<string, string>,
  language: Language,
): { title: string; body: string } {
  const { title, body } = TEXTS[language][text];
  const shown = language === 'ar' ? isolateEach(values) : values;
  const fill = (template: string): string =>
    i18n.services.interpolator.interpolate(template, shown, language, {});
  return { title: fill(title), body: fill(body) };
}
