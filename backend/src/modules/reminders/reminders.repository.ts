import type { Reminder } from '@duckrow/domain/reminders';
import type { RecordSource } from '../sync/sync.source';

export const reminderSource: RecordSource<Reminder> = {
  collection: 'reminders',
  find: () => undefined,
  listCurrent: () => [],
  audienceOf: () => [],
};
