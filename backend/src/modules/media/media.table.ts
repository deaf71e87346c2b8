import type { MediaKind } from '@duckrow/domain/media';
import type { CollectionName } from '@duckrow/domain/records';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { familyColumn } from '../families/families.table';
import { actorColumn } from '../members/members.table';

export const media = sqliteTable(
  'media',
  {
    /** The file's name, which the API calls its path. */
    id: text().primaryKey(),
    familyId: familyColumn(),
    uploadedBy: actorColumn(),
    uploadedAt: text().notNull(),
    kind: text().$type<MediaKind>().notNull(),
    bytes: integer().notNull(),
    fingerprint: text().notNull(),
    /** The record that the file belongs to. Both are null until the uploader attaches it. */
    collection: text().$type<CollectionName>(),
    recordId: text(),
  },
  (table) => [
    index('media_by_record').on(table.recordId),
    index('media_by_uploader').on(table.uploadedBy),
    index('media_by_fingerprint').on(table.familyId, table.fingerprint),
  ],
);

export type Upload = typeof media.$inferSelect;

/** The sum of each family's `media.bytes`, so that an upload need not add up every earlier one. */
export const mediaTotals = sqliteTable('mediaTotals', {
  id: familyColumn().primaryKey(),
  bytes: integer().notNull(),
});
