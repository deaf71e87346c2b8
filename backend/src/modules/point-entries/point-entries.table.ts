import { isNotNull } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { competitions } from '../competitions/competitions.table';
import { familyColumn } from '../families/families.table';
import { actorColumn, ownerColumn } from '../members/members.table';

export const pointEntries = sqliteTable(
  'pointEntries',
  {
    id: text().primaryKey(),
    familyId: familyColumn(),
    competitionId: text()
      .notNull()
      .references(() => competitions.id, { onDelete: 'cascade' }),
    memberId: ownerColumn(),
    activityId: text().notNull(),
    activityName: text().notNull(),
    points: integer().notNull(),
    entryNumber: integer().notNull(),
    loggedAt: text().notNull(),
    receivedAt: text().notNull(),
    loggedBy: actorColumn(),
    withdrawnAt: text(),
    // Not foreign keys: points stay as they are when the task or job that earned them is deleted.
    submissionId: text(),
    jobId: text(),
  },
  (table) => [
    index('pointEntries_by_family').on(table.familyId),
    index('pointEntries_by_competition').on(table.competitionId, table.receivedAt, table.id),
    index('pointEntries_by_member').on(table.memberId, table.receivedAt, table.id),
    index('pointEntries_by_logger').on(table.loggedBy),
    index('pointEntries_by_submission').on(table.submissionId).where(isNotNull(table.submissionId)),
  ],
);
