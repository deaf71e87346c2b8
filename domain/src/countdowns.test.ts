import { daysLeft, nextOccurrence, occurrencesBetween, upcomingCountdowns } from './countdowns';

const once = (date) => ({ date, yearly: false });
const yearly = (date) => ({ date, yearly: true });

test('a countdown for tomorrow has 1 day left', () => {
  expect(daysLeft(once('2027-01-08'), '2027-01-07')).toBe(1);
});

test('a birthday has 0 days left on the day', () => {
  expect(daysLeft(yearly('2018-01-07'), '2027-01-07')).toBe(0);
});

test('a yearly 29 February has 1 day left on 27 February 2027', () => {
  expect(daysLeft(yearly('2016-02-29'), '2027-02-27')).toBe(1);
});

test('a birthday that has passed counts to next year’s', () => {
  expect(nextOccurrence(yearly('2018-01-06'), '2027-01-07')).toBe('2028-01-06');
});

test('a yearly countdown does not come round before its first date', () => {
  expect(nextOccurrence(yearly('2029-06-01'), '2027-01-07')).toBe('2029-06-01');
});

test('a past one-off is not upcoming', () => {
  expect(upcomingCountdowns([once('2027-01-06')], '2027-01-07')).toEqual([]);
});

test('upcoming countdowns are ordered by their next occurrence', () => {
  const [birthday, trip] = [yearly('2018-05-04'), once('2027-02-01')];

  expect(upcomingCountdowns([birthday, trip], '2027-01-07')).toEqual([trip, birthday]);
});

test('a yearly 29 February returns to the 29th in a leap year', () => {
  expect(occurrencesBetween(yearly('2016-02-29'), '2027-02-28', '2029-02-28')).toEqual([
    '2027-02-28',
    '2028-02-29',
    '2029-02-28',
  ]);
});

test('a one-off falls in a range once', () => {
  expect(occurrencesBetween(once('2027-02-01'), '2027-01-01', '2029-01-01')).toEqual(['2027-02-01']);
});

test.each(['2026-12-31', '2027-02-01'])('a one-off on %s is not in January 2027', (date) => {
  expect(occurrencesBetween(once(date), '2027-01-01', '2027-01-31')).toEqual([]);
});
