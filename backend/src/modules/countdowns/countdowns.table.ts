import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { familyColumn } from '../families/families.table';

export const countdowns = sqliteTable(
  'countdowns',
  {
    id: text().primaryKey(),
    familyId: familyColumn(),
    title: text().notNull(),
    date: text().notNull(),
    yearly: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [index('countdowns_by_family').on(table.familyId)],
);
