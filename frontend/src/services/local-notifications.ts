import type { ItemLink } from '@duckrow/domain/notifications';
import type { Instant } from '@duckrow/domain/time/instants';

export interface LocalNotification {
  /** Scheduling an id again replaces the earlier notification. */
  id: string;
  fireAt: Instant;
  title: string;
  body: string;
  link: ItemLink | null;
}

/** What Android's settings call the two kinds of notification. */
export interface ChannelNames {
  reminders: string;
  updates: string;
}

export interface LocalNotifications {
  /** How many may be scheduled at once. */
  capacity: number;
  /** Sets up the channels, then asks if the user has never been asked. Resolves to whether notifications are allowed. */
  requestPermission: (channels: ChannelNames) => Promise<boolean>;
  isAllowed: () => Promise<boolean>;
  listScheduled: () => Promise<LocalNotification[]>;
  schedule: (notification: LocalNotification) => Promise<void>;
  cancel: (id: string) => Promise<void>;
  /** Cancels all that are scheduled and takes the delivered ones off the screen. */
  clear: () => Promise<void>;
  /** Null on a phone that rings on time without being given leave. */
  openExactAlarmSettings: (() => Promise<void>) | null;
}
