import { at } from '../../../../test/factories/rotas';
import { aDeadline, aJob, aPeriod, viewpointOn } from '../../../../test/factories/viewpoints';
import { planEvents } from './device-events';

const eventsOf = (lists, options?) => [...planEvents(viewpointOn(lists, options)).values()];

test('a test is an event at its time, with the child’s name on a parent’s phone', () => {
  expect(eventsOf({ deadlines: [aDeadline()] }, { as: 'mum' })).toEqual([
    {
      title: 'Mia · Maths · Fractions · Test',
      when: { startsAt: at('2027-01-11T09:00Z'), endsAt: at('2027-01-11T09:15Z') },
    },
  ]);
});

test('a term is one event over all its days', () => {
  expect(eventsOf({ termPeriods: [aPeriod()] })).toEqual([
    { title: 'Term', when: { firstDay: '2027-03-01', lastDay: '2027-03-20' } },
  ]);
});

test('a weekly job is written four weeks ahead', () => {
  expect(eventsOf({ jobs: [aJob()] })).toHaveLength(4);
});
