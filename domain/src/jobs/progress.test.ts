import {
  at,
  LONDON,
  makeRota,
  NEXT_WEEK,
  THIS_WEEK,
  THURSDAY,
  weekIn,
  withEdit,
  withExcuse,
  withTry,
} from '../../../test/factories/rotas';
import { labelOfWeek, weeksOpenForProof } from './progress';

const SUNDAY = '2027-01-10T12:00Z';
const MONDAY = '2027-01-11T00:00Z';

const pausedRota = () => withEdit(makeRota(), { pausedUntil: NEXT_WEEK });

describe('the label of a week', () => {
  const labelAt = (rota, now) => labelOfWeek(weekIn(rota), at(now), LONDON);

  test.each([
    ['2027-01-09T18:00Z', 'toDo'],
    ['2027-01-09T18:01Z', 'overdue'],
    [MONDAY, 'missed'],
  ])('with no photo at %s is %s', (now, label) => {
    expect(labelAt(makeRota(), now)).toBe(label);
  });

  test.each([
    ['pending', 'sentLate'],
    ['approved', 'approvedLate'],
  ])('with a photo taken after the due time and %s is %s', (status, label) => {
    expect(labelAt(withTry(makeRota(), { takenAt: SUNDAY, status }), MONDAY)).toBe(label);
  });

  test('is not late when only the upload was', () => {
    expect(labelAt(withTry(makeRota(), { receivedAt: MONDAY }), MONDAY)).toBe('sent');
  });

  test('is not late when the phone’s clock ran fast', () => {
    expect(labelAt(withTry(makeRota(), { takenAt: SUNDAY, receivedAt: THURSDAY }), MONDAY)).toBe('sent');
  });

  test('is not late when a first try in time had to be redone', () => {
    const declined = withTry(makeRota(), { status: 'declined' });

    expect(labelAt(withTry(declined, { takenAt: SUNDAY, status: 'approved' }), MONDAY)).toBe('approved');
  });

  test.each([
    [MONDAY, 'declined'],
    ['2027-01-18T00:00Z', 'missed'],
  ])('with a declined photo at %s is %s', (now, label) => {
    expect(labelAt(withTry(makeRota(), { status: 'declined' }), now)).toBe(label);
  });

  test('is excused rather than missed', () => {
    expect(labelAt(withExcuse(makeRota()), MONDAY)).toBe('excused');
  });

  test('is paused rather than missed', () => {
    expect(labelAt(pausedRota(), MONDAY)).toBe('paused');
  });
});

describe('a photo is asked for', () => {
  const openAt = (rota, now) => weeksOpenForProof(rota, at(now)).map((week) => week.weekOf);

  test('for this week and last, and no earlier', () => {
    expect(openAt(makeRota(), '2027-01-19T09:00Z')).toEqual([NEXT_WEEK, '2027-01-18']);
  });

  test('for next week once its warning time has come', () => {
    const rota = makeRota({ weekday: 1, dueTime: '07:00', warnHours: 13 });

    expect([openAt(rota, '2027-01-10T17:59Z'), openAt(rota, '2027-01-10T18:00Z')]).toEqual([[], [NEXT_WEEK]]);
  });

  test('again after a decline', () => {
    expect(openAt(withTry(makeRota(), { status: 'declined' }), SUNDAY)).toEqual([THIS_WEEK]);
  });

  test.each([
    ['has a photo waiting', withTry(makeRota())],
    ['is excused', withExcuse(makeRota())],
    ['is paused', pausedRota()],
  ])('unless the week %s', (_state, rota) => {
    expect(openAt(rota, SUNDAY)).toEqual([]);
  });
});
