import { describeIssue } from '../../components/forms/describe-issue';
import { createI18n } from '../../i18n/i18n';
import { customOffsetSchema, describeOffset } from './offsets';

const { t } = createI18n();

test.each([
  [10080, '1 week before'],
  [4320, '3 days before'],
  [2160, '36 hours before'],
  [90, '90 minutes before'],
])('an offset of %i minutes reads as “%s”', (offsetMin, words) => {
  expect(describeOffset(offsetMin, t)).toBe(words);
});

test('a custom offset can be typed in Arabic-Indic digits', () => {
  expect(customOffsetSchema.parse({ amount: ' ٢ ', unit: 'days' })).toEqual({ offsetMin: 2880 });
});

test.each([
  ['53', 'weeks', 'The highest is 52.'],
  ['0', 'hours', 'The lowest is 1.'],
  ['1.5', 'days', 'Type a whole number.'],
])('a custom offset of %s %s is told “%s”', (amount, unit, message) => {
  const { error } = customOffsetSchema.safeParse(
    { amount, unit },
    { error: (issue) => describeIssue(issue, t) },
  );

  expect(error.issues).toMatchObject([{ path: ['amount'], message }]);
});
