import { randomBytes } from 'node:crypto';
import type { CollectionName } from '@duckrow/domain/records';
import { and, eq, gt, max, sql } from 'drizzle-orm';
import type { FamilyScope } from '../../context';
import type { Db } from '../../db/connection';
import { prepared, selectOneBy } from '../../db/statements';
import type { Audience, Identified, Visibility } from './sync.source';
import { changes, feedEpoch, type Change } from './sync.table';

export const findChange = selectOneBy(changes, changes.id);

const ofFamily = eq(changes.familyId, sql.placeholder('familyId'));

const selectLastPosition = prepared((db) =>
  db
    .select({ position: max(changes.position) })
    .from(changes)
    .where(ofFamily)
    .prepare(),
);

const selectAfter = prepared((db) =>
  db
    .select()
    .from(changes)
    .where(and(ofFamily, gt(changes.position, sql.placeholder('position'))))
    .orderBy(changes.position)
    .prepare(),
);

const upsertAtEnd = prepared((db) =>
  db
    .insert(changes)
    .values({
      id: sql.placeholder('id'),
      familyId: sql.placeholder('familyId'),
      collection: sql.placeholder('collection'),
      seenBy: sql.placeholder('seenBy'),
      position: sql`(select coalesce(max(${changes.position}), 0) + 1 from ${changes} where ${ofFamily})`,
    })
    .onConflictDoUpdate({
      target: changes.id,
      set: { position: sql`excluded.position`, seenBy: sql`excluded.seenBy` },
    })
    .prepare(),
);

const selectEpoch = prepared((db) => db.select().from(feedEpoch).prepare());

/** The name of this copy of the database, made on first use. */
export function epochOf(db: Db): string {
  const stored = selectEpoch(db).get();
  if (stored) return stored.id;
  return db
    .insert(feedEpoch)
    .values({ id: randomBytes(6).toString('hex') })
    .returning()
    .get().id;
}

export function lastPosition({ db, family }: FamilyScope): number {
  return selectLastPosition(db).get({ familyId: family.id })?.position ?? 0;
}

export function listChangesAfter({ db, family }: FamilyScope, position: number): Change[] {
  return selectAfter(db).all({ familyId: family.id, position });
}

function joinAudiences(a: Audience, b: Audience): Audience {
  return a === 'everyone' || b === 'everyone' ? 'everyone' : [...new Set([...a, ...b])];
}

function appendChange(scope: FamilyScope, collection: CollectionName, id: string, audience: Audience): void {
  const familyId = scope.family.id;
  const seenBy = joinAudiences(findChange(scope.db, id)?.seenBy ?? [], audience);
  upsertAtEnd(scope.db).run({ id, familyId, collection, seenBy });
  scope.afterCommit((runtime) => runtime.waitingSyncs.wake(familyId));
}

/** Tells the family's phones that a record is new or different. */
export function logChange<Item extends Identified>(
  scope: FamilyScope,
  source: Visibility<Item>,
  record: Item,
): void {
  appendChange(scope, source.collection, record.id, source.audienceOf(record));
}

/** Tells the phones that could see a record that it has gone. */
export function logRemoval(scope: FamilyScope, collection: CollectionName, id: string): void {
  appendChange(scope, collection, id, []);
}
