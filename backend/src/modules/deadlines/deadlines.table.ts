import type { DeadlineType } from '@duckrow/domain/deadlines';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { familyColumn } from '../families/families.table';
import { actorColumn, ownerColumn } from '../members/members.table';

export const deadlines = sqliteTable(
  'deadlines',
  {
    id: text().primaryKey(),
    familyId: familyColumn(),
    childId: ownerColumn(),
    type: text().$type<DeadlineType>().notNull(),
    subject: text().notNull(),
    title: text().notNull(),
    dueAt: text().notNull(),
    offsetsMin: text({ mode: 'json' }).$type<number[]>().notNull(),
    createdBy: actorColumn(),
    done: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [
    index('deadlines_by_due').on(table.familyId, table.done, table.dueAt),
    index('deadlines_by_child').on(table.childId),
    index('deadlines_by_creator').on(table.createdBy),
  ],
);
