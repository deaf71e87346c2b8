import type { Family } from '@duckrow/domain/families';
import type { Member } from '@duckrow/domain/members';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Db } from '../../db/connection';
import { selectOneBy, upsertInto } from '../../db/statements';
import { logChange } from '../sync/sync.repository';
import type { RecordSource } from '../sync/sync.source';
import { families, parentInvites } from './families.table';

export const findFamily = selectOneBy(families, families.id);
export const findFamilyByCode = selectOneBy(families, families.inviteCode);
export const findParentInvite = selectOneBy(parentInvites, parentInvites.codeHash);
export const saveParentInvite = upsertInto(parentInvites);
const upsertFamily = upsertInto(families);

export function hideCodeFromChildren(family: Family, viewer: Member): Family {
  return viewer.role === 'parent' ? family : { ...family, inviteCode: null };
}

export const familySource: RecordSource<Family> = {
  collection: 'families',
  find: findFamily,
  listCurrent: ({ family }) => [family],
  audienceOf: () => 'everyone',
  redact: hideCodeFromChildren,
};

export function saveFamily(context: Context, family: Family): Family {
  upsertFamily(context.db, family);
  logChange({ ...context, family }, familySource, family);
  return family;
}

export function deleteParentInvite(db: Db, familyId: string): void {
  db.delete(parentInvites).where(eq(parentInvites.id, familyId)).run();
}

/** Every row that belongs to the family goes with it. */
export function deleteFamilyRow(db: Db, id: string): void {
  db.delete(families).where(eq(families.id, id)).run();
}
