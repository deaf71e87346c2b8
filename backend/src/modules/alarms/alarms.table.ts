import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { familyColumn } from '../families/families.table';

/** The next instant at which time alone changes something in a family. */
export const alarms = sqliteTable(
  'alarms',
  { familyId: familyColumn().primaryKey(), dueAt: text().notNull() },
  (table) => [index('alarms_by_time').on(table.dueAt)],
);
