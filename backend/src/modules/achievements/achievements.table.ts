import type { Achievement } from '@duckrow/domain/achievements';
import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { familyColumn } from '../families/families.table';
import { actorColumn, ownerColumn } from '../members/members.table';

export const achievements = sqliteTable(
  'achievements',
  {
    id: text().primaryKey(),
    familyId: familyColumn(),
    childId: ownerColumn(),
    title: text().notNull(),
    description: text(),
    photoPath: text().notNull(),
    status: text().$type<Achievement['status']>().notNull(),
    comment: text(),
    createdBy: actorColumn(),
    createdAt: text().notNull(),
  },
  (table) => [
    index('achievements_by_family').on(table.familyId),
    index('achievements_by_child').on(table.childId),
    index('achievements_by_creator').on(table.createdBy),
  ],
);
