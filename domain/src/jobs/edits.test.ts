import {
  asSeenBy,
  at,
  makeRota,
  NEXT_WEEK,
  sharedRota,
  THURSDAY,
  turnsOf,
  weekIn,
  withChange,
  withEdit,
  withExcuse,
  withTry,
} from '../../../test/factories/rotas';
import { leaveJobTo } from './edits';

const TUESDAY_NEXT_WEEK = '2027-01-12T09:00Z';

function leaveTurns(rota, childId, now) {
  const [job] = rota.jobs;
  return leaveJobTo(
    rota,
    job,
    job.childIds.filter((id) => id !== childId),
    now,
  );
}

describe('an edit', () => {
  test('changes this week', () => {
    const rota = withEdit(makeRota(), { weekday: 7, title: 'Recycling' });

    expect(weekIn(rota)).toMatchObject({ title: 'Recycling', dueAt: at('2027-01-10T18:00Z') });
  });

  test('leaves a past week alone, even one that an offline phone never stored', () => {
    const rota = withEdit(makeRota(), { weekday: 7, childId: 'leo' }, '2027-02-02T09:00Z');

    expect(weekIn(rota, NEXT_WEEK)).toEqual(weekIn(makeRota(), NEXT_WEEK));
  });

  test('leaves a week with proof alone', () => {
    const before = withTry(makeRota(), { status: 'declined' });

    expect(weekIn(withEdit(before, { weekday: 7, childId: 'leo' }))).toEqual(weekIn(before));
  });

  test('still changes this week when only next week has proof', () => {
    const rota = withEdit(withTry(sharedRota(), { weekOf: NEXT_WEEK }), { dueTime: '19:00' });

    expect(weekIn(rota)).toMatchObject({ childId: 'mia', dueAt: at('2027-01-09T19:00Z') });
  });

  test('to a day still to come starts a job this week that was to start next week', () => {
    const rota = withEdit(sharedRota({ weekday: 1 }), { weekday: 6 });

    expect(turnsOf(rota)).toEqual(['mia', 'leo', 'mia', 'leo']);
  });

  test('does not make a job that starts next week overdue', () => {
    expect(weekIn(withEdit(makeRota({ weekday: 1 }), { weekday: 2 }))).toBeUndefined();
  });

  test('keeps an excuse', () => {
    expect(weekIn(withEdit(withExcuse(makeRota()), { weekday: 7 })).excused).toBe(true);
  });

  test('does not pass an excuse on to another child', () => {
    expect(weekIn(withEdit(withExcuse(makeRota()), { childId: 'leo' })).excused).toBe(false);
  });
});

describe('a change of turns', () => {
  test('a child who joins does not take the week from whoever has it', () => {
    const rota = withEdit(sharedRota(), { childIds: ['mia', 'leo', 'ava'] }, TUESDAY_NEXT_WEEK);

    expect(turnsOf(rota)).toEqual(['mia', 'leo', 'ava', 'mia']);
  });

  test('a child who joins goes next after one who has just done the job', () => {
    const rota = withEdit(withTry(makeRota()), { childIds: ['mia', 'leo'] });

    expect(turnsOf(rota)).toEqual(['mia', 'leo', 'mia', 'leo']);
  });

  test('naming a child who takes turns gives them this week', () => {
    expect(turnsOf(withEdit(sharedRota(), { childId: 'leo' }))).toEqual(['leo', 'mia', 'leo', 'mia']);
  });

  test('naming any other child hands them the job', () => {
    expect(turnsOf(withEdit(sharedRota(), { childId: 'ava' }))).toEqual(['ava', 'ava', 'ava', 'ava']);
  });

  test('the new child’s phone does not claim a week that a sibling has done', () => {
    const rota = withEdit(withTry(makeRota()), { childId: 'leo' });

    expect(weekIn(asSeenBy(rota, 'leo'))).toBeUndefined();
  });

  test('the week of a child who leaves passes to the next in line', () => {
    const before = makeRota({ childId: 'leo', childIds: ['mia', 'leo', 'ava'] });

    const rota = withChange(before, leaveTurns(before, 'leo', THURSDAY));

    expect(turnsOf(rota)).toEqual(['ava', 'mia', 'ava', 'mia']);
  });

  test('nobody inherits an overdue week from a child who leaves', () => {
    const before = sharedRota();

    const rota = withChange(before, leaveTurns(before, 'mia', at('2027-01-10T09:00Z')));

    expect(weekIn(asSeenBy(rota, 'leo'))).toBeUndefined();
  });
});

describe('a pause', () => {
  test('uses up nobody’s turn', () => {
    const rota = withEdit(sharedRota(), { pausedUntil: '2027-01-18' }, TUESDAY_NEXT_WEEK);

    expect(turnsOf(rota)).toEqual(['mia', 'paused', 'leo', 'mia']);
  });

  test.each([
    ['2027-01-16', false],
    ['2027-01-17', true],
  ])('until %s covers a job due on the 16th: %s', (pausedUntil, paused) => {
    expect(weekIn(withEdit(makeRota(), { pausedUntil }), NEXT_WEEK).paused).toBe(paused);
  });

  test('starts next week when this week has proof', () => {
    const rota = withEdit(withTry(sharedRota()), { pausedUntil: '2027-01-18' });

    expect(turnsOf(rota)).toEqual(['mia', 'paused', 'leo', 'mia']);
  });

  test('that is ended early gives this week to the child whose turn was waiting', () => {
    const paused = withEdit(sharedRota(), { pausedUntil: '2027-03-01' });

    const rota = withEdit(paused, { pausedUntil: null }, TUESDAY_NEXT_WEEK);

    expect(turnsOf(rota)).toEqual(['paused', 'mia', 'leo', 'mia']);
  });

  test('that is ended after the due time makes nobody late', () => {
    const paused = withEdit(sharedRota(), { pausedUntil: '2027-03-01' });

    const rota = withEdit(paused, { pausedUntil: null }, '2027-01-10T09:00Z');

    expect(turnsOf(rota)).toEqual(['paused', 'mia', 'leo', 'mia']);
  });
});
