import type { ChoreIcon } from '@duckrow/domain/icons';
import type { ProofStatus } from '@duckrow/domain/submissions';
import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { familyColumn } from '../families/families.table';
import { ownerColumn } from '../members/members.table';

export const tasks = sqliteTable(
  'tasks',
  {
    id: text().primaryKey(),
    familyId: familyColumn(),
    childId: ownerColumn(),
    title: text().notNull(),
    reward: text().notNull(),
    icon: text().$type<ChoreIcon>().notNull(),
    doneMeans: text(),
    status: text().$type<ProofStatus>().notNull(),
    photoPath: text(),
    comment: text(),
    approvedAt: text(),
    rewardGivenAt: text(),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
  },
  (table) => [
    index('tasks_by_reward').on(table.familyId, table.rewardGivenAt),
    index('tasks_by_child').on(table.childId, table.status),
  ],
);
