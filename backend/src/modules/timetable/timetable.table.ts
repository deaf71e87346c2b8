import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import { familyColumn } from '../families/families.table';
import { ownerColumn } from '../members/members.table';

export const timetableDays = sqliteTable(
  'timetableDays',
  {
    id: text().primaryKey(),
    familyId: familyColumn(),
    childId: ownerColumn(),
    weekday: integer().notNull(),
    items: text({ mode: 'json' }).$type<string[]>().notNull(),
    remindAt: text().notNull(),
  },
  (table) => [
    index('timetable_days_by_family').on(table.familyId),
    uniqueIndex('timetable_days_by_child').on(table.childId, table.weekday),
  ],
);

/** A day that a phone made for a weekday that already had one. Its queued edits still use this id. */
export const timetableDuplicates = sqliteTable(
  'timetableDuplicates',
  {
    id: text().primaryKey(),
    dayId: text()
      .notNull()
      .references(() => timetableDays.id, { onDelete: 'cascade' }),
    /** The items as that phone last sent them. */
    items: text({ mode: 'json' }).$type<string[]>().notNull(),
  },
  (table) => [index('timetable_duplicates_by_day').on(table.dayId)],
);

export type TimetableDuplicate = typeof timetableDuplicates.$inferSelect;
