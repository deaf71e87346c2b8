import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { jobColumn } from '../jobs/jobs.table';
import { ownerColumn } from '../members/members.table';
import { sessions } from '../sessions/sessions.table';

/** How far each signed-in phone's local notifications follow the change feed, and how far ahead they reach. */
export const scheduleReports = sqliteTable('scheduleReports', {
  id: text()
    .primaryKey()
    .references(() => sessions.id, { onDelete: 'cascade' }),
  epoch: text().notNull(),
  position: integer().notNull(),
  until: text().notNull(),
});

/** The warnings that have rung, by push or on a phone, each under the id of its week. */
export const givenWarnings = sqliteTable(
  'givenWarnings',
  { id: text().primaryKey(), jobId: jobColumn(), childId: ownerColumn(), warnAt: text().notNull() },
  (table) => [
    index('givenWarnings_by_job').on(table.jobId),
    index('givenWarnings_by_child').on(table.childId),
  ],
);
