import type {
  LocalNotification,
  LocalNotifications,
} from '@duckrow/frontend/src/services/local-notifications';

/** Keeps the scheduled notifications in memory, with as little room as an iPhone has. */
export class FakeNotifications implements LocalNotifications {
  readonly capacity = 60;
  readonly openExactAlarmSettings = null;
  isDenied = false;
  private readonly scheduled = new Map<string, LocalNotification>();

  requestPermission(): Promise<boolean> {
    return this.isAllowed();
  }

  async isAllowed(): Promise<boolean> {
    return !this.isDenied;
  }

  async listScheduled(): Promise<LocalNotification[]> {
    return [...this.scheduled.values()];
  }

  async schedule(notification: LocalNotification): Promise<void> {
    this.scheduled.set(notification.id, notification);
  }

  async cancel(id: string): Promise<void> {
    this.scheduled.delete(id);
  }

  async clear(): Promise<void> {
    this.scheduled.clear();
  }
}
