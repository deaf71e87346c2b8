import { ALL_ZONES, clockChanges, clockShows, holdsInEveryZone } from '../../../test/factories/zones';
import { DAY, MINUTE, toInstant } from './instants';
import { instantAt, isTimeZone, wallClockAt } from './zones';

const CHANGES = ALL_ZONES.flatMap((zone) => clockChanges(zone).map((change) => ({ zone, ...change })));

test('the wall clock is what Intl shows, in every zone', () => {
  holdsInEveryZone(
    {},
    ({ now, zone }) => {
      const { date, time } = wallClockAt(now, zone);

      expect(`${date} ${time}`).toBe(clockShows(now, zone));
    },
    { reach: DAY },
  );
});

test('a time that the clocks show leads back to an instant at which they show it', () => {
  holdsInEveryZone(
    {},
    ({ now, zone }) => {
      const [date, time] = clockShows(now, zone).split(' ');

      expect(clockShows(instantAt(date, time, zone), zone)).toBe(`${date} ${time}`);
    },
    { reach: DAY },
  );
});

test('a time that the clocks skip moves forward by as much, in every zone', () => {
  expect.hasAssertions();
  for (const { zone, time, shift } of CHANGES.filter((change) => change.shift > 0)) {
    const soonAfter = time + 10 * MINUTE;
    const skipped = toInstant(Date.parse(`${clockShows(soonAfter, zone)}Z`) - shift);

    const instant = instantAt(skipped.slice(0, 10), skipped.slice(11, 16), zone);

    expect({ zone, instant }).toEqual({ zone, instant: toInstant(soonAfter) });
  }
});

test('a time that the clocks repeat is its first occurrence, in every zone', () => {
  expect.hasAssertions();
  for (const { zone, time, shift } of CHANGES.filter((change) => change.shift < 0)) {
    const secondOccurrence = time + 10 * MINUTE;

    const instant = instantAt(...clockShows(secondOccurrence, zone).split(' '), zone);

    expect({ zone, instant }).toEqual({ zone, instant: toInstant(secondOccurrence + shift) });
  }
});

test('an unknown zone throws rather than giving a wrong time', () => {
  expect(() => instantAt('2027-01-07', '09:00', 'Europe/Atlantis')).toThrow(RangeError);
});

test('a zone is known by its old name and by its new one', () => {
  expect(['Asia/Calcutta', 'Asia/Kolkata', 'Europe/Atlantis'].map(isTimeZone)).toEqual([true, true, false]);
});
