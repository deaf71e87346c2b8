import {
  asSeenBy,
  at,
  makeRota,
  NEXT_WEEK,
  sharedRota,
  THIS_WEEK,
  THURSDAY,
} from '../../../../test/factories/rotas';
import { weekThatMatters } from './week-that-matters';

const NEXT_MONDAY = '2027-01-11T08:00Z';

const mondayThatMatters = (rota, now = THURSDAY) => weekThatMatters(rota, rota.jobs[0], at(now)).weekOf;

test('this week matters more than one that was missed', () => {
  expect(mondayThatMatters(makeRota(), NEXT_MONDAY)).toBe(NEXT_WEEK);
});

test('next week matters once its warning has rung', () => {
  const rota = makeRota({ now: at('2027-01-04T06:00Z'), weekday: 1, dueTime: '07:00', warnHours: 12 });

  expect(mondayThatMatters(rota, '2027-01-10T19:00Z')).toBe(NEXT_WEEK);
});

test('in a sibling’s week a child is shown their next turn', () => {
  expect(mondayThatMatters(asSeenBy(sharedRota(), 'leo'))).toBe(NEXT_WEEK);
});

test('in a sibling’s week a child is first shown the turn that they left undone', () => {
  expect(mondayThatMatters(asSeenBy(sharedRota(), 'mia'), NEXT_MONDAY)).toBe(THIS_WEEK);
});
