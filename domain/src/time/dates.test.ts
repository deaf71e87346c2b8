import * as fc from 'fast-check';
import { datesFrom, daysBetween, mondayOf, shiftDate, weekdayOf } from './dates';
import { addTime, DAY } from './instants';

const inUtc = (date, days) => addTime(`${date}T00:00Z`, days * DAY).slice(0, 10);
const anyDate = fc.nat(20_000).map((days) => inUtc('2020-01-01', days));
const anyShift = fc.integer({ min: -800, max: 800 });
const holds = (check) => fc.assert(fc.property(anyDate, anyShift, check), { seed: 1, numRuns: 1000 });

test('shifting a date moves it by whole calendar days', () => {
  holds((date, days) => expect(shiftDate(date, days)).toBe(inUtc(date, days)));
});

test('the days between two dates are the shift from one to the other', () => {
  holds((date, days) => expect(daysBetween(date, inUtc(date, days))).toBe(days));
});

test('weekdays run from 1 on Monday to 7 on Sunday', () => {
  holds((date) => expect(weekdayOf(date)).toBe(new Date(date).getUTCDay() || 7));
});

test('a Sunday belongs to the Monday before it, even in the year before', () => {
  expect(mondayOf('2027-01-03')).toBe('2026-12-28');
});

test('a run of dates includes a leap day', () => {
  expect(datesFrom('2028-02-28', 3)).toEqual(['2028-02-28', '2028-02-29', '2028-03-01']);
});
