import {
  asSeenBy,
  at,
  BINS,
  LONDON,
  makeRota,
  NEXT_WEEK,
  sharedRota,
  THURSDAY,
  withEdit,
  withExcuse,
  withTry,
} from '../../../test/factories/rotas';
import { addTime, WEEK } from '../time/instants';
import { comingWarningAt, fallsAtNight, warningsBetween } from './warnings';

const fortnightOf = (rota, from = THURSDAY) =>
  warningsBetween(rota, from, addTime(from, 2 * WEEK)).map((week) => week.warnAt);

test('a fortnight holds two warnings, each the chosen hours before its due time', () => {
  expect(fortnightOf(makeRota())).toEqual([at('2027-01-09T15:00Z'), at('2027-01-16T15:00Z')]);
});

test.each([
  ['proof', withTry(makeRota())],
  ['an excuse', withExcuse(makeRota())],
  ['a pause', withEdit(makeRota(), { pausedUntil: NEXT_WEEK })],
])('%s cancels that week’s warning only', (_cause, rota) => {
  expect(fortnightOf(rota)).toEqual([at('2027-01-16T15:00Z')]);
});

test('a phone that has been offline for months still warns in its own child’s weeks', () => {
  const rota = asSeenBy(sharedRota(), 'leo');

  expect(fortnightOf(rota, at('2027-06-07T09:00Z'))).toEqual([at('2027-06-19T14:00Z')]);
});

test('the coming warning is next week’s once this week’s due time has passed', () => {
  expect(comingWarningAt({ ...BINS, weekday: 3 }, THURSDAY, LONDON)).toBe(at('2027-01-13T15:00Z'));
});

test.each([
  ['20:59', false],
  ['21:00', true],
  ['06:59', true],
  ['07:00', false],
])('%s in the family’s zone is at night: %s', (time, isNight) => {
  expect(fallsAtNight(at(`2027-01-07T${time}+09:00`), 'Asia/Tokyo')).toBe(isNight);
});
