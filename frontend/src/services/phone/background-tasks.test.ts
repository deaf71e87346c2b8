import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { registerBackgroundTasks } from './background-tasks';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
  registerTaskAsync: jest.fn(),
}));

jest.mock('expo-notifications', () => ({
  BackgroundNotificationTaskResult: { NewData: 'success', Failed: 'failed' },
  registerTaskAsync: jest.fn(),
}));

async function wake(library, sync) {
  await registerBackgroundTasks(sync);
  const [name] = library.registerTaskAsync.mock.lastCall;
  const task = new Map(defineTask.mock.calls).get(name);
  return task();
}

beforeEach(() => jest.clearAllMocks());

test('both tasks are defined before anything is awaited', () => {
  registerBackgroundTasks(jest.fn());

  expect(defineTask).toHaveBeenCalledTimes(2);
});

describe.each([
  ['the periodic task', BackgroundTask],
  ['a silent push', Notifications],
])('%s', (_name, library) => {
  test('syncs and tells the phone so', async () => {
    const sync = jest.fn(async () => {});

    expect(await wake(library, sync)).toBe('success');
    expect(sync).toHaveBeenCalledTimes(1);
  });

  test('tells the phone when the sync failed', async () => {
    expect(await wake(library, () => Promise.reject(new Error('Offline')))).toBe('failed');
  });
});
