import { listWeeks } from '@duckrow/domain/jobs/rota';
import {
  asSeenBy,
  at,
  makeRota,
  NEXT_WEEK,
  sharedRota,
  THIS_WEEK,
  THURSDAY,
  withEdit,
  withExcuse,
  withTry,
} from '../../../../test/factories/rotas';
import { buildBoard } from './board';

const boardOf = (rota, { weekOf = THIS_WEEK, childId = null, now = THURSDAY } = {}) =>
  buildBoard(rota, listWeeks(rota, weekOf), { weekOf, childId, now: at(now) });

const leosBoard = (rota) => boardOf(asSeenBy(rota, 'leo'), { childId: 'leo' });

test('a job stands under its day in the family’s zone', () => {
  const rota = makeRota({ zone: 'America/New_York', weekday: 7, dueTime: '20:30' });

  expect(boardOf(rota).days).toMatchObject([{ date: '2027-01-10' }]);
});

test('an approved week counts towards the tally', () => {
  const rota = withTry(makeRota(), { status: 'approved' });

  expect(boardOf(rota)).toMatchObject({ approvedCount: 1, expectedCount: 1 });
});

test('an excused week is not expected', () => {
  expect(boardOf(withExcuse(makeRota())).expectedCount).toBe(0);
});

test('one child’s board leaves out a job that they have no part in', () => {
  expect(boardOf(makeRota(), { childId: 'leo' })).toMatchObject({ days: [], laterJobs: [] });
});

test('a job set after its due time is listed as starting next week', () => {
  expect(boardOf(makeRota({ weekday: 2 })).laterJobs).toMatchObject([
    { hasStarted: false, nextTurn: { weekOf: NEXT_WEEK } },
  ]);
});

test('in a sibling’s week a child sees whose turn it is and when their own comes', () => {
  expect(leosBoard(sharedRota()).laterJobs).toMatchObject([
    { takenBy: 'mia', nextTurn: { childId: 'leo', weekOf: NEXT_WEEK } },
  ]);
});

test('a job edited after a sibling’s photo is not called new', () => {
  const rota = withEdit(withTry(sharedRota()), { dueTime: '19:00' });

  expect(leosBoard(rota).laterJobs).toMatchObject([{ hasStarted: true }]);
});

test('a child who is second in line still sees a job that is paused for months', () => {
  const rota = withEdit(sharedRota(), { pausedUntil: '2027-06-01' });

  expect(leosBoard(rota).laterJobs).toMatchObject([{ nextTurn: { weekOf: '2027-06-07' } }]);
});

test('a week left undone stays in sight after the Monday reset', () => {
  const board = boardOf(makeRota(), { weekOf: NEXT_WEEK, now: '2027-01-11T08:00Z' });

  expect(board.leftFromLastWeek).toMatchObject([{ weekOf: THIS_WEEK }]);
});

test('Monday morning’s job is on Sunday’s board, once, from its warning on', () => {
  const rota = makeRota({ weekday: 1, dueTime: '07:00', warnHours: 12 });

  expect(boardOf(rota, { now: '2027-01-10T19:00Z' })).toMatchObject({
    earlyNextWeek: [{ weekOf: NEXT_WEEK }],
    laterJobs: [],
  });
});
