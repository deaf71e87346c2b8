import type { Reminder } from '@duckrow/domain/reminders';
import type { FamilyScope } from '../../context';
import { deleteFrom, selectAllBy, selectOneBy, upsertInto } from '../../db/statements';
import { logChange, logRemoval } from '../sync/sync.repository';
import type { RecordSource } from '../sync/sync.source';
import { reminders } from './reminders.table';

export const listRemindersFor = selectAllBy(reminders, reminders.targetMemberId);
const selectByFamily = selectAllBy(reminders, reminders.familyId);
const upsertReminder = upsertInto(reminders);
const deleteById = deleteFrom(reminders);

export const reminderSource: RecordSource<Reminder> = {
  collection: 'reminders',
  find: selectOneBy(reminders, reminders.id),
  listCurrent: ({ db, family }) => selectByFamily(db, family.id),
  audienceOf: (reminder) => [reminder.targetMemberId],
};

export function saveReminder(scope: FamilyScope, reminder: Reminder): Reminder {
  upsertReminder(scope.db, reminder);
  logChange(scope, reminderSource, reminder);
  return reminder;
}

export function deleteReminderRow(scope: FamilyScope, id: string): void {
  deleteById(scope.db, id);
  logRemoval(scope, 'reminders', id);
}
