import fc from 'fast-check';
import { competitionRecord, MOST_POINTS } from '../../../test/factories/competitions';
import { shiftDate } from '../time/dates';
import { endDateOf, endsAtFor, rematchEndDate } from './end-dates';

test.each([
  ['2027-01-10', 'Asia/Kolkata', '2027-01-10T18:29:59.999Z'],
  // The day on which the clocks go forward.
  ['2027-03-28', 'Europe/London', '2027-03-28T22:59:59.999Z'],
  // The next day has no midnight.
  ['2027-09-04', 'America/Santiago', '2027-09-05T03:59:59.999Z'],
  // The last hour of the day comes twice.
  ['2027-04-03', 'America/Santiago', '2027-04-04T03:59:59.999Z'],
])('%s in %s ends at %s', (date, zone, endsAt) => {
  expect(endsAtFor(date, zone)).toBe(endsAt);
});

test('an end date reads back as it was chosen, in every zone', () => {
  const zones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
  const dates = fc.nat(730).map((days) => shiftDate('2027-01-01', days));

  fc.assert(
    fc.property(dates, zones, (date, zone) => {
      expect(endDateOf({ endsAt: endsAtFor(date, zone) }, zone)).toBe(date);
    }),
    { seed: 4, numRuns: 1000 },
  );
});

test('a rematch runs for as many days as the original', () => {
  const thursdayToSunday = competitionRecord(MOST_POINTS);

  expect(rematchEndDate(thursdayToSunday, '2027-02-01T09:00:00.000Z', 'Europe/London')).toBe('2027-02-04');
});

test('a first-to-target rematch has no end date', () => {
  expect(rematchEndDate(competitionRecord(), '2027-02-01T09:00:00.000Z', 'Europe/London')).toBeNull();
});
