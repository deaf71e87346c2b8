import {
  applyReminderEdit,
  buildReminder,
  type NewReminder,
  type ReminderEdit,
} from '@duckrow/domain/reminders';
import { findRecord } from '../../../store/records';
import type { Edit, WriteKinds } from '../write-kind';

export interface ReminderWrites {
  createReminder: NewReminder;
  editReminder: Edit<ReminderEdit>;
}

export const reminderWrites: WriteKinds<ReminderWrites> = {
  createReminder: {
    label: 'reminders.unsentCreate',
    creates: 'reminders',
    request: (reminder) => ({ method: 'POST', url: '/reminders', data: reminder }),
    show: (draft, reminder, origin) => draft.put('reminders', buildReminder(reminder, origin)),
    words: (reminder) => [reminder.title],
  },
  editReminder: {
    label: 'reminders.unsentEdit',
    request: ({ id, changes }) => ({ method: 'PATCH', url: `/reminders/${id}`, data: changes }),
    show: (draft, { id, changes }) =>
      draft.change('reminders', id, (reminder) => applyReminderEdit(reminder, changes)),
    words: ({ id, changes }, records) => [changes.title ?? findRecord(records, 'reminders', id)?.title],
  },
};
