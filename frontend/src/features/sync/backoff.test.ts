import { fakeTheTimers } from '../../../../test/phone/fake-timers';
import { Backoff } from './backoff';

beforeEach(() => {
  fakeTheTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
});

afterEach(() => jest.restoreAllMocks());

function secondsUntilRetry(backoff) {
  const failedAt = jest.now();
  backoff.retryLater(() => undefined);
  jest.runOnlyPendingTimers();
  return (jest.now() - failedAt) / 1000;
}

test('the wait doubles after each failure, up to a minute', () => {
  const backoff = new Backoff();

  expect(Array.from({ length: 8 }, () => secondsUntilRetry(backoff))).toEqual([1, 2, 4, 8, 16, 32, 60, 60]);
});

test('a reset starts again from a second', () => {
  const backoff = new Backoff();
  secondsUntilRetry(backoff);

  backoff.reset();

  expect(secondsUntilRetry(backoff)).toBe(1);
});

test('a reset calls off the retry that was waiting', () => {
  const backoff = new Backoff();
  const retry = jest.fn();
  backoff.retryLater(retry);

  backoff.reset();
  jest.runAllTimers();

  expect(retry).not.toHaveBeenCalled();
});
