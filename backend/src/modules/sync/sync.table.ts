import type { CollectionName } from '@duckrow/domain/records';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { familyColumn } from '../families/families.table';
import { ownerColumn } from '../members/members.table';
import type { Audience } from './sync.source';

/** The change log: one row for each record that there has ever been, holding its id and none of its content. */
export const changes = sqliteTable(
  'changes',
  {
    id: text().primaryKey(),
    familyId: familyColumn(),
    collection: text().$type<CollectionName>().notNull(),
    /** The place of the record's latest change among its family's. */
    position: integer().notNull(),
    /** All who could ever see the record, so that only they hear of its removal. */
    seenBy: text({ mode: 'json' }).$type<Audience>().notNull(),
  },
  (table) => [index('changes_by_position').on(table.familyId, table.position)],
);

export type Change = typeof changes.$inferSelect;

/** One row that names this copy of the database. A backup leaves it out, so a restore voids every cursor. */
export const feedEpoch = sqliteTable('feedEpoch', { id: text().primaryKey() });

/** The idempotency keys of the edits that have been applied. */
export const appliedEdits = sqliteTable(
  'appliedEdits',
  { memberId: ownerColumn(), key: text().notNull() },
  (table) => [primaryKey({ columns: [table.memberId, table.key] })],
);
