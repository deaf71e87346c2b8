import { createFormats, dotted } from './formats';
import { createI18n } from './i18n';

/** The app's i18next as it starts on Hermes, which has no `Intl.PluralRules`. */
function i18nWithoutPluralRules() {
  delete Intl.PluralRules;
  jest.resetModules();
  return jest.requireActual('./i18n').createI18n();
}

function formatsIn(language, settings = {}) {
  const t = createI18n().getFixedT(language);
  return createFormats({
    t,
    language,
    zone: 'Europe/London',
    today: '2027-01-07',
    uses24HourClock: true,
    ...settings,
  });
}

test.each([
  [1, '1 день'],
  [2, '2 дня'],
  [5, '5 дней'],
  [21, '21 день'],
])('without Intl.PluralRules, %i days are “%s” in Russian', (count, words) => {
  const text = i18nWithoutPluralRules().t('countdowns.days', { lng: 'ru', count });

  expect(text.normalize('NFKC')).toBe(words);
});

test('what a user wrote is never read as a placeholder, a key or markup', () => {
  const name = '{{name}} $t(common.back) <b>&';

  expect(createI18n().t('home.greeting', { name })).toBe(`Hi, ${name}!`);
});

test('a Latin name is kept apart from the Arabic around it', async () => {
  const i18n = createI18n();
  await i18n.changeLanguage('ar');

  expect(i18n.t('home.greeting', { name: 'Mia' })).toContain('\u2068Mia\u2069');
});

test('a Latin name does not draw in the number that starts an Arabic date', () => {
  expect(dotted('Leo', '5 يناير')).toBe('\u2068Leo\u2069 · 5 يناير');
});

test.each([
  ['en', '19 January'],
  ['de', '19. Januar'],
  ['ru', '19 января'],
  ['zh', '1月19日'],
])('a date in %s reads “%s”', (language, words) => {
  expect(formatsIn(language).date('2027-01-19', 'day')).toBe(words);
});

test('a moment is shown in the family’s zone', () => {
  expect(formatsIn('en', { zone: 'Asia/Kolkata' }).moment('2027-01-07T20:00:00.000Z')).toBe('tomorrow 01:30');
});

test('a time follows a phone that uses the 12-hour clock', () => {
  expect(formatsIn('en', { uses24HourClock: false }).time('12:05')).toMatch(/^12:05\spm$/);
});
