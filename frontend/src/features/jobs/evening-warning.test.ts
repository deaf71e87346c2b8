import { at, LONDON } from '../../../../test/factories/rotas';
import { eveningWarning } from './evening-warning';

test('a warning at 04:00 moves to 20:00 the evening before', () => {
  const atNight = { warnHours: 3, warnAt: at('2027-01-11T04:00Z') };

  expect(eveningWarning(atNight, LONDON)).toEqual({ warnHours: 11, warnAt: at('2027-01-10T20:00Z') });
});

test('no evening is offered that is more than 72 hours ahead', () => {
  expect(eveningWarning({ warnHours: 70, warnAt: at('2027-01-11T04:00Z') }, LONDON)).toBeNull();
});
