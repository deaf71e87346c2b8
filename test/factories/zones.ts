import { DAY, HOUR, MINUTE, toInstant, WEEK } from '@duckrow/domain/time/instants';
import * as fc from 'fast-check';

export const ALL_ZONES = Intl.supportedValuesOf('timeZone');

const NEW_YEAR = Date.parse('2027-01-01T00:00Z');
const formats = new Map();

/** `YYYY-MM-DD HH:mm` on a zone's clocks, straight from Intl, to check our own arithmetic against. */
export function clockShows(instant, timeZone) {
  if (!formats.has(timeZone)) {
    formats.set(
      timeZone,
      new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short', timeStyle: 'short' }),
    );
  }
  return formats.get(timeZone).format(new Date(instant));
}

const offsetAt = (time, zone) => Date.parse(`${clockShows(time, zone).replace(' ', 'T')}Z`) - time;

/** When a zone's clocks change in 2027, and by how many milliseconds. */
export function clockChanges(zone) {
  const step = 15 * MINUTE;
  const stepsFrom = (start, size, count) => Array.from({ length: count }, (_, index) => start + index * size);
  const changesWithin = (size) => (time) => offsetAt(time, zone) !== offsetAt(time + size, zone);
  return stepsFrom(NEW_YEAR, WEEK, 52)
    .filter(changesWithin(WEEK))
    .map((week) => stepsFrom(week, DAY, 7).find(changesWithin(DAY)))
    .map((day) => stepsFrom(day, step, 96).find(changesWithin(step)) + step)
    .map((time) => ({ time, shift: offsetAt(time, zone) - offsetAt(time - HOUR, zone) }));
}

const instantNear = (time, reach) =>
  fc
    .integer({ min: -reach / MINUTE, max: reach / MINUTE })
    .map((minutes) => toInstant(time + minutes * MINUTE));

/** Checks a property in every zone, at instants around New Year and around each of the zone's clock changes. */
export function holdsInEveryZone(fields, check, { reach = WEEK, numRuns = 8 } = {}) {
  ALL_ZONES.forEach((zone, seed) => {
    for (const time of [NEW_YEAR, ...clockChanges(zone).map((change) => change.time)]) {
      const inputs = fc.record({ ...fields, zone: fc.constant(zone), now: instantNear(time, reach) });
      fc.assert(fc.property(inputs, check), { seed, numRuns });
    }
  });
}
