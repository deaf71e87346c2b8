import { randomBytes } from 'node:crypto';
import type { CollectionName } from '@duckrow/domain/records';
import { and, eq, gt, max, sql } from 'drizzle-orm';
import type { FamilyScope } from '../../context';
import type { Db } from '../../db/connection';
import { prepared, selectOneBy, upsertInto } from '../../db/statements';
import type { Audience, Identified, Visibility } from './sync.source';
import { changes, feedEpoch, type Change } from './sync.table';

export const findChange = selectOneBy(changes, changes.id);
const upsertChange = upsertInto(changes);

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
  upsertChange(scope.db, { id, familyId, collection, seenBy, position: lastPosition(scope) + 1 });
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
