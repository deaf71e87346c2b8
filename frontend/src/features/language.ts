import { LANGUAGES, type Language } from '@duckrow/domain/languages';
import { selectMe } from '../store/store';
import { storageKey } from '../store/stored-json';
import type { Client } from './client';

// The language in use, kept so that the app opens in it and stays in it after signing out.
const LANGUAGE_KEY = storageKey('language');

// Set by a choice made while signed out, which then overrides the language of whoever signs in next.
const CHOICE_KEY = storageKey('language-choice');

export function firstSupported(codes: (string | null)[]): Language {
  return codes.flatMap((code) => LANGUAGES.filter((language) => language === code))[0] ?? 'en';
}

export async function restoreLanguage({ services, i18n }: Client): Promise<void> {
  const stored = await services.storage.getItem(LANGUAGE_KEY);
  await i18n.changeLanguage(firstSupported([stored, ...services.system.preferredLanguages()]));
}

/** In a family the language is the member's own setting, so it follows them to each of their phones. */
export function followMemberLanguage({ services, store, i18n }: Client): void {
  store.subscribe((state) => {
    const language = selectMe(state)?.language;
    if (!language || language === i18n.language) return;
    services.storage.setItem(LANGUAGE_KEY, language).catch(services.crashReports.record);
    void i18n.changeLanguage(language);
  });
}

/** The choice is on disk before the language changes, since a change of direction restarts the app. */
export async function chooseLanguage(
  { services, store, outbox, i18n }: Client,
  language: Language,
): Promise<void> {
  const me = selectMe(store.getState());
  if (me) return outbox.add('editMember', { id: me.id, changes: { language } });

  await services.storage.multiSet([
    [LANGUAGE_KEY, language],
    [CHOICE_KEY, language],
  ]);
  await i18n.changeLanguage(language);
}

export async function carryLanguageChoice(
  { services, outbox }: Client,
  member: { id: string; language: Language },
): Promise<void> {
  const language = firstSupported([await services.storage.getItem(CHOICE_KEY), member.language]);
  if (language !== member.language) await outbox.add('editMember', { id: member.id, changes: { language } });
  await services.storage.removeItem(CHOICE_KEY);
}
