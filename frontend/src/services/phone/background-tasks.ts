import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';

const PERIODIC_SYNC = 'periodic-sync';
const SILENT_PUSH_SYNC = 'silent-push-sync';

// Pushes bring the news. This only tops up the notifications and sends what was left in the outbox.
const MINUTES_BETWEEN_SYNCS = 4 * 60;

/** Call it at module scope: when the phone wakes a closed app, it looks for the tasks before any render. */
export async function registerBackgroundTasks(sync: () => Promise<void>): Promise<void> {
  defineTask(PERIODIC_SYNC, () =>
    sync().then(
      () => BackgroundTask.BackgroundTaskResult.Success,
      () => BackgroundTask.BackgroundTaskResult.Failed,
    ),
  );
  defineTask(SILENT_PUSH_SYNC, () =>
    sync().then(
      () => Notifications.BackgroundNotificationTaskResult.NewData,
      () => Notifications.BackgroundNotificationTaskResult.Failed,
    ),
  );

  await Promise.all([
    BackgroundTask.registerTaskAsync(PERIODIC_SYNC, { minimumInterval: MINUTES_BETWEEN_SYNCS }),
    Notifications.registerTaskAsync(SILENT_PUSH_SYNC),
  ]);
}
