import type { ChoreIcon } from '@duckrow/domain/icons';
import type { ProofStatus } from '@duckrow/domain/submissions';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { familyColumn } from '../families/families.table';
import { jobColumn } from '../jobs/jobs.table';
import { ownerColumn } from '../members/members.table';

export const jobWeeks = sqliteTable(
  'jobWeeks',
  {
    id: text().primaryKey(),
    familyId: familyColumn(),
    jobId: jobColumn(),
    weekOf: text().notNull(),
    childId: ownerColumn(),
    title: text().notNull(),
    icon: text().$type<ChoreIcon>().notNull(),
    doneMeans: text(),
    dueAt: text().notNull(),
    warnAt: text().notNull(),
    status: text().$type<ProofStatus>().notNull(),
    photoPath: text(),
    comment: text(),
    paused: integer({ mode: 'boolean' }).notNull(),
    excused: integer({ mode: 'boolean' }).notNull(),
    firstPhotoAt: text(),
    finishedAt: text(),
  },
  (table) => [
    index('jobWeeks_by_week').on(table.familyId, table.weekOf),
    index('jobWeeks_by_finish').on(table.familyId, table.finishedAt),
    index('jobWeeks_by_job').on(table.jobId, table.weekOf),
    index('jobWeeks_by_child').on(table.childId),
  ],
);
