import type { Instant } from '@duckrow/domain/time/instants';
import { and, eq, isNull, lt, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Db } from '../../db/connection';
import { deleteFrom, prepared, selectAllBy, selectOneBy, upsertInto } from '../../db/statements';
import { media, mediaTotals, type Upload } from './media.table';

export const findUpload = selectOneBy(media, media.id);
export const listUploadsOfRecord = selectAllBy(media, media.recordId);
export const listUploadsByMember = selectAllBy(media, media.uploadedBy);
export const saveUpload = upsertInto(media);
const deleteById = deleteFrom(media);
const findTotal = selectOneBy(mediaTotals, mediaTotals.id);
const saveTotal = upsertInto(mediaTotals);

export function countStoredBytes(db: Db, familyId: string): number {
  return findTotal(db, familyId)?.bytes ?? 0;
}

function addToStoredBytes(db: Db, familyId: string, bytes: number): void {
  saveTotal(db, { id: familyId, bytes: countStoredBytes(db, familyId) + bytes });
}

export function addUpload(db: Db, upload: Upload): void {
  saveUpload(db, upload);
  addToStoredBytes(db, upload.familyId, upload.bytes);
}

const selectNames = prepared((db) =>
  db
    .select({ id: media.id })
    .from(media)
    .where(eq(media.familyId, sql.placeholder('familyId')))
    .prepare(),
);

export function listUploadNames(db: Db, familyId: string): string[] {
  return selectNames(db)
    .all({ familyId })
    .map((upload) => upload.id);
}

export function listUnattachedBefore(db: Db, cutoff: Instant): Upload[] {
  return db
    .select()
    .from(media)
    .where(and(isNull(media.recordId), lt(media.uploadedAt, cutoff)))
    .all();
}

export function deleteUpload(context: Context, { id, familyId, bytes }: Upload): void {
  deleteById(context.db, id);
  addToStoredBytes(context.db, familyId, -bytes);
  context.afterCommit(({ mediaFolder }) => mediaFolder.remove(familyId, id));
}
