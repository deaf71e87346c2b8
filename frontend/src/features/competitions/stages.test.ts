import { competitionRecord, MOST_POINTS, RACE_END } from '../../../../test/factories/competitions';
import { TEST_START } from '../../../../test/server/test-server';
import { stageOf } from './stages';

test('a race is running while everyone is short of the target', () => {
  expect(stageOf(competitionRecord({ totals: { mia: 49 } }), TEST_START)).toBe('running');
});

test('a target that only this phone has seen reached waits for the result', () => {
  expect(stageOf(competitionRecord({ totals: { mia: 50 } }), TEST_START)).toBe('awaitingResult');
});

test('a race whose time is up waits for the result', () => {
  expect(stageOf(competitionRecord(MOST_POINTS), RACE_END)).toBe('awaitingResult');
});

test('a race is finished once the server says so', () => {
  expect(stageOf(competitionRecord({ status: 'finished' }), TEST_START)).toBe('finished');
});
