import { readFileSync } from 'node:fs';
import path from 'node:path';
import { ERROR_MESSAGES } from '@duckrow/domain/errors';
import { LANGUAGES } from '@duckrow/domain/languages';

const FOLDERS = { app: 'frontend/src/i18n/locales', push: 'backend/src/modules/push/locales' };
const PLURAL_FORM = /_(zero|one|two|few|many|other)$/;

function flatten(texts, prefix = '') {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
}

function readTexts(part, language) {
  const file = path.join(__dirname, '../..', FOLDERS[part], `${language}.json`);
  return new Map(flatten(JSON.parse(readFileSync(file, 'utf8'))));
}

function keysNeededIn(language, english) {
  const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
  const keys = [...english.keys()].flatMap((key) =>
    PLURAL_FORM.test(key) ? forms.map((form) => key.replace(PLURAL_FORM, `_${form}`)) : key,
  );
  return [...new Set(keys)];
}

/** Arabic says none, one and two with the noun alone, and so may leave the count out. */
function placeholdersOf(text, language, key) {
  const mayOmitCount = language === 'ar' && /_(zero|one|two)$/.test(key);
  return (text.match(/{{.*?}}/g) ?? [])
    .filter((placeholder) => !(mayOmitCount && placeholder.startsWith('{{count')))
    .sort()
    .join();
}

describe.each(Object.keys(FOLDERS).flatMap((part) => LANGUAGES.map((language) => [part, language])))(
  'the %s texts in %s',
  (part, language) => {
    const english = readTexts(part, 'en');
    const texts = readTexts(part, language);
    const needed = keysNeededIn(language, english);

    test('have every key, in each plural form of the language', () => {
      expect(needed.filter((key) => !texts.get(key))).toEqual([]);
    });

    test('have no key that English lacks', () => {
      expect([...texts.keys()].filter((key) => !needed.includes(key))).toEqual([]);
    });

    test('have the placeholders of the English', () => {
      const differing = [...texts].filter(([key, text]) => {
        const original = english.get(key.replace(PLURAL_FORM, '_other')) ?? '';
        return placeholdersOf(text, language, key) !== placeholdersOf(original, language, key);
      });

      expect(differing).toEqual([]);
    });
  },
);

test('the app has words for every error code of the server', () => {
  const english = readTexts('app', 'en');

  expect(Object.keys(ERROR_MESSAGES).filter((code) => !english.has(`errors.${code}`))).toEqual([]);
});
