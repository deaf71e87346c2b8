import * as fc from 'fast-check';
import {
  asSeenBy,
  makeRota,
  sharedRota,
  THIS_WEEK,
  THURSDAY,
  weekIn,
  withEdit,
  withExcuse,
  withTry,
} from '../../../test/factories/rotas';
import { clockShows, holdsInEveryZone } from '../../../test/factories/zones';
import { shiftDate } from '../time/dates';
import { addTime, HOUR, MINUTE, timeBetween, WEEK } from '../time/instants';
import { instantAt } from '../time/zones';
import { shiftWeek, weekAt } from './mondays';
import { listWeeks } from './rota';
import { warningsBetween } from './warnings';

const timeOfDay = (minutes) => new Date(minutes * MINUTE).toISOString().slice(11, 16);

// Clocks change in the small hours of a Sunday, so those come up far more often than by chance.
const timing = {
  weekday: fc.oneof(fc.constant(7), fc.integer({ min: 1, max: 7 })),
  dueTime: fc.oneof(fc.nat(4 * 60), fc.nat(24 * 60 - 1)).map(timeOfDay),
  warnHours: fc.integer({ min: 1, max: 72 }),
};

describe('in every zone and across both clock changes', () => {
  function firstWeeks(input) {
    const thisWeek = weekAt(input.now, input.zone);
    return listWeeks(makeRota(input), thisWeek, shiftWeek(thisWeek, 4));
  }

  test('the week turns at Monday 00:00', () => {
    holdsInEveryZone({}, ({ now, zone }) => {
      const monday = weekAt(now, zone);
      const start = instantAt(monday, '00:00', zone);

      expect([weekAt(addTime(start, -1), zone), weekAt(start, zone)]).toEqual([
        shiftWeek(monday, -1),
        monday,
      ]);
    });
  });

  test('a week is due when the clocks reach its day and time, or within two hours of skipping them', () => {
    holdsInEveryZone(timing, (input) => {
      const [{ weekOf, dueAt }] = firstWeeks(input);
      const wanted = `${shiftDate(weekOf, input.weekday - 1)} ${input.dueTime}`;
      const shownEarlier = clockShows(addTime(dueAt, -2 * HOUR), input.zone);
      const byUnchangedClock = clockShows(Date.parse(`${shownEarlier}Z`) + 2 * HOUR, 'UTC');

      expect([clockShows(dueAt, input.zone), byUnchangedClock]).toContain(wanted);
    });
  });

  test('a new job is never overdue', () => {
    holdsInEveryZone(timing, (input) => {
      expect(timeBetween(input.now, firstWeeks(input)[0].dueAt)).toBeGreaterThanOrEqual(0);
    });
  });

  test('warning hours are elapsed hours', () => {
    holdsInEveryZone(timing, (input) => {
      const [{ warnAt, dueAt }] = firstWeeks(input);

      expect(timeBetween(warnAt, dueAt)).toBe(input.warnHours * HOUR);
    });
  });

  test('a fortnight’s plan holds each of its warnings once', () => {
    holdsInEveryZone(timing, (input) => {
      const until = addTime(input.now, 2 * WEEK);
      const ringing = firstWeeks(input).filter(({ warnAt }) => warnAt > input.now && warnAt <= until);

      expect(warningsBetween(makeRota(input), input.now, until)).toEqual(ringing);
    });
  });
});

describe('after any history of edits, pauses, excuses and photos', () => {
  const children = ['mia', 'leo', 'ava'];
  const anyEdit = fc.record(
    {
      ...timing,
      childId: fc.constantFrom(...children),
      childIds: fc.shuffledSubarray(children, { minLength: 1 }),
      pausedUntil: fc.option(fc.nat(60).map((days) => shiftDate(THIS_WEEK, days))),
    },
    { requiredKeys: [] },
  );
  const anyStep = fc.record({
    hoursLater: fc.nat(200),
    action: fc.constantFrom('edit', 'photo', 'excuse'),
    weeksAhead: fc.integer({ min: -1, max: 1 }),
    edit: anyEdit,
  });

  function takeStep({ rota, now: before }, { hoursLater, action, weeksAhead, edit }) {
    const now = addTime(before, hoursLater * HOUR);
    const weekOf = shiftWeek(weekAt(now, rota.zone), weeksAhead);
    if (action === 'edit') return { now, rota: withEdit(rota, edit, now) };
    if (!weekIn(rota, weekOf)) return { now, rota };
    return {
      now,
      rota: action === 'photo' ? withTry(rota, { weekOf, takenAt: now }) : withExcuse(rota, weekOf),
    };
  }

  function holds(check) {
    const property = fc.property(fc.array(anyStep, { maxLength: 8 }), anyEdit, (steps, edit) =>
      check({ ...steps.reduce(takeStep, { rota: sharedRota(), now: THURSDAY }), edit }),
    );
    fc.assert(property, { seed: 1, numRuns: 1000 });
  }

  const allWeeks = (rota) => listWeeks(rota, THIS_WEEK, shiftWeek(THIS_WEEK, 14));

  test('an edit changes no past week and none that has proof', () => {
    holds(({ rota, now, edit }) => {
      const isFixed = (week) => week.weekOf < weekAt(now, rota.zone) || week.status !== 'open';

      expect(allWeeks(withEdit(rota, edit, now)).filter(isFixed)).toEqual(allWeeks(rota).filter(isFixed));
    });
  });

  test('an edit of nothing changes no week', () => {
    holds(({ rota, now }) => expect(allWeeks(withEdit(rota, {}, now))).toEqual(allWeeks(rota)));
  });

  test('a child’s phone works out just the weeks that the parents see as theirs', () => {
    holds(({ rota }) => {
      expect(allWeeks(asSeenBy(rota, 'leo'))).toEqual(
        allWeeks(rota).filter((week) => week.childId === 'leo'),
      );
    });
  });
});
