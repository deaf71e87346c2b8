// Hermes has no Intl.PluralRules, and without it i18next would silently use English plurals.
import 'intl-pluralrules';
import { isolateFromArabic } from '@duckrow/domain/languages';
import { createInstance, type i18n } from 'i18next';
import type { Direction } from '../services/layout-direction';
import ar from './locales/ar.json';
import de from './locales/de.json';
import en from './locales/en.json';
import es from './locales/es.json';
import fr from './locales/fr.json';
import hi from './locales/hi.json';
import ru from './locales/ru.json';
import zh from './locales/zh.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const RESOURCES = {
  ar: { translation: ar },
  de: { translation: de },
  en: { translation: en },
  es: { translation: es },
  fr: { translation: fr },
  hi: { translation: hi },
  ru: { translation: ru },
  zh: { translation: zh },
};

export function directionOf(language: string): Direction {
  return language === 'ar' ? 'rtl' : 'ltr';
}

export function createI18n(): i18n {
  const instance = createInstance();
  void instance.init({
    lng: 'en',
    fallbackLng: 'en',
    resources: RESOURCES,
    initAsync: false,
    interpolation: { escape: (value) => (instance.language === 'ar' ? isolateFromArabic(value) : value) },
  });
  return instance;
}
