import type { Instant } from '@duckrow/domain/time/instants';
import { and, eq, isNull, lt, sql, sum } from 'drizzle-orm';
import type { Context, FamilyScope } from '../../context';
import type { Db } from '../../db/connection';
import { prepared, selectAllBy, selectOneBy, upsertInto } from '../../db/statements';
import { media, type Upload } from './media.table';

export const findUpload = selectOneBy(media, media.id);
export const listUploadsOfRecord = selectAllBy(media, media.recordId);
export const listUploadsByMember = selectAllBy(media, media.uploadedBy);
export const saveUpload = upsertInto(media);

const selectBytes = prepared((db) =>
  db
    .select({ bytes: sum(media.bytes).mapWith(Number) })
    .from(media)
    .where(eq(media.familyId, sql.placeholder('familyId')))
    .prepare(),
);

export function countStoredBytes({ db, family }: FamilyScope): number {
  return selectBytes(db).get({ familyId: family.id })?.bytes ?? 0;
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

export function deleteUpload(context: Context, { id, familyId }: Upload): void {
  context.db.delete(media).where(eq(media.id, id)).run();
  context.afterCommit(({ mediaFolder }) => mediaFolder.remove(familyId, id));
}
