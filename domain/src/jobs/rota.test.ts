import {
  asSeenBy,
  at,
  makeRota,
  NEXT_WEEK,
  sharedRota,
  THIS_WEEK,
  THURSDAY,
  turnsOf,
  weekIn,
  withTry,
} from '../../../test/factories/rotas';
import { listWeeks, recentWeeks, whoIsNext } from './rota';

test('a job made before this week’s due time starts this week', () => {
  expect(weekIn(makeRota())).toMatchObject({
    childId: 'mia',
    status: 'open',
    dueAt: at('2027-01-09T18:00Z'),
  });
});

test('a job made after this week’s due time starts next week', () => {
  const rota = makeRota({ weekday: 4, dueTime: '08:59' });

  expect(listWeeks(rota, THIS_WEEK, NEXT_WEEK)).toMatchObject([{ weekOf: NEXT_WEEK }]);
});

test('turns start with the named child and advance each week, done or not', () => {
  const rota = makeRota({ childId: 'leo', childIds: ['mia', 'leo', 'ava'] });

  expect(turnsOf(rota)).toEqual(['leo', 'ava', 'mia', 'leo']);
});

test('a stored week takes the place of the planned one', () => {
  expect(listWeeks(withTry(makeRota()), THIS_WEEK)).toMatchObject([{ status: 'submitted' }]);
});

test('a child’s phone makes up no weeks for a sibling', () => {
  expect(turnsOf(asSeenBy(sharedRota(), 'leo'))).toEqual(['leo', 'leo']);
});

test('a child’s phone knows that the sibling is next', () => {
  const rota = asSeenBy(sharedRota(), 'mia');

  expect(whoIsNext(rota, rota.jobs[0], THURSDAY)).toBe('leo');
});

test('a job’s recent weeks are this one and the seven before it', () => {
  const rota = makeRota();

  const weeks = recentWeeks(rota, rota.jobs[0], at('2027-06-06T22:59Z'));

  expect([weeks[0].weekOf, weeks.at(-1).weekOf]).toEqual(['2027-04-12', '2027-05-31']);
});
