import type { Language } from '@duckrow/domain/languages';
import { createInstance } from 'i18next';
import en from './locales/en.json';

export type PushText = keyof typeof en;

const texts = createInstance();
void texts.init({
  resources: { en: { translation: en } },
  fallbackLng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});

export function writePush(
  text: PushText,
  values: Record<string, string>,
  language: Language,
): { title: string; body: string } {
  const options = { lng: language, replace: values, defaultValue: '' };
  return { title: texts.t(`${text}.title`, options), body: texts.t(`${text}.body`, options) };
}
