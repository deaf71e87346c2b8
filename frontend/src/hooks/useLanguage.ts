import type { Language } from '@duckrow/domain/languages';
import { createContext, useContext } from 'react';
import { directionOf } from '../i18n/i18n';
import type { Direction } from '../services/layout-direction';

// Every piece of text reads the language, and a context is far lighter than a subscription to i18next each.
export const LanguageContext = createContext<Language>('en');

export function useLanguage(): Language {
  return useContext(LanguageContext);
}

export function useDirection(): Direction {
  return directionOf(useLanguage());
}
