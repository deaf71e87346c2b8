import { SECOND } from '@duckrow/domain/time/instants';
import { fakeTheTimers } from '../../../../test/phone/fake-timers';
import { createAppStore, SIGNED_OUT } from '../../store/store';
import { MirrorRunner } from './mirror-runner';

function runnerFor(update = async () => undefined) {
  fakeTheTimers();
  const store = createAppStore('2027-01-07T09:00:00.000Z');
  store.setState({ session: { memberId: 'mia' }, records: { members: new Map([['mia', { id: 'mia' }]]) } });
  const mirror = { update: jest.fn(update), clear: jest.fn() };
  return { store, mirror, runner: new MirrorRunner(store, mirror) };
}

test('a burst of changes leads to one update', async () => {
  const { mirror, runner } = runnerFor();

  runner.updateSoon();
  runner.updateSoon();
  await jest.runAllTimersAsync();

  expect(mirror.update).toHaveBeenCalledTimes(1);
});

test('clearing waits for an update that is under way', async () => {
  const { mirror, runner } = runnerFor(() => new Promise((resolve) => setTimeout(resolve, SECOND)));
  void runner.update();

  void runner.clear();
  await jest.advanceTimersByTimeAsync(SECOND - 1);
  expect(mirror.clear).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  expect(mirror.clear).toHaveBeenCalled();
});

test('nothing is updated once the member has signed out', async () => {
  const { store, mirror, runner } = runnerFor();
  runner.updateSoon();

  store.setState(SIGNED_OUT);
  await jest.runAllTimersAsync();

  expect(mirror.update).not.toHaveBeenCalled();
});

test('a device that refuses an update does not fail the sync that asked for it', async () => {
  const { runner } = runnerFor(() => Promise.reject(new Error('No permission')));

  await expect(runner.update()).resolves.toBeUndefined();
});
