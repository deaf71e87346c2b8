import type { Submission, SubmissionKind } from '@duckrow/domain/submissions';
import { isNotNull } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { familyColumn } from '../families/families.table';
import { actorColumn, ownerColumn } from '../members/members.table';

export const submissions = sqliteTable(
  'submissions',
  {
    id: text().primaryKey(),
    familyId: familyColumn(),
    childId: ownerColumn(),
    kind: text().$type<SubmissionKind>().notNull(),
    itemId: text().notNull(),
    weekOf: text(),
    tryNumber: integer().notNull(),
    photoPath: text().notNull(),
    takenAt: text().notNull(),
    receivedAt: text().notNull(),
    sentBy: actorColumn(),
    repeatsPhoto: integer({ mode: 'boolean' }).notNull(),
    status: text().$type<Submission['status']>().notNull(),
    comment: text(),
    reviewedBy: actorColumn(),
    reviewedAt: text(),
  },
  (table) => [
    index('submissions_by_item').on(table.itemId, table.weekOf, table.tryNumber),
    index('submissions_by_status').on(table.familyId, table.status, table.reviewedAt),
    index('submissions_by_child').on(table.childId, table.photoPath),
    index('submissions_by_sender').on(table.sentBy),
    // These two leave out what still waits, so that a verdict has fewer pages to flush.
    index('submissions_by_child_verdict')
      .on(table.familyId, table.childId, table.status, table.reviewedAt)
      .where(isNotNull(table.reviewedAt)),
    index('submissions_by_reviewer').on(table.reviewedBy).where(isNotNull(table.reviewedBy)),
  ],
);

/** The photos that the parents have been nudged about. */
export const nudgedPhotos = sqliteTable('nudgedPhotos', {
  submissionId: text()
    .primaryKey()
    .references(() => submissions.id, { onDelete: 'cascade' }),
});
