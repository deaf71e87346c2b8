import type { ChoreIcon } from '@duckrow/domain/icons';
import type { NotNull } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { familyColumn, type TextColumn } from '../families/families.table';

export const jobs = sqliteTable(
  'jobs',
  {
    id: text().primaryKey(),
    familyId: familyColumn(),
    title: text().notNull(),
    icon: text().$type<ChoreIcon>().notNull(),
    doneMeans: text(),
    childIds: text({ mode: 'json' }).$type<string[]>().notNull(),
    weekday: integer().notNull(),
    dueTime: text().notNull(),
    warnHours: integer().notNull(),
    pausedUntil: text(),
    planFrom: text().notNull(),
    firstTurn: integer().notNull(),
    createdAt: text().notNull(),
  },
  (table) => [index('jobs_by_family').on(table.familyId)],
);

/** The job that a row belongs to, and goes with. */
export function jobColumn(): NotNull<TextColumn> {
  return text()
    .notNull()
    .references(() => jobs.id, { onDelete: 'cascade' });
}
