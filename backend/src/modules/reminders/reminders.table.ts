import type { ReminderKind, ReminderScope } from '@duckrow/domain/reminders';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { familyColumn } from '../families/families.table';
import { ownerColumn } from '../members/members.table';

export const reminders = sqliteTable(
  'reminders',
  {
    id: text().primaryKey(),
    familyId: familyColumn(),
    targetMemberId: ownerColumn(),
    title: text().notNull(),
    kind: text().$type<ReminderKind>().notNull(),
    audioPath: text(),
    time: text().notNull(),
    weekdays: text({ mode: 'json' }).$type<number[]>().notNull(),
    scope: text().$type<ReminderScope>().notNull(),
    active: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [
    index('reminders_by_family').on(table.familyId),
    index('reminders_by_target').on(table.targetMemberId),
  ],
);
