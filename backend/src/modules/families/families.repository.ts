import type { Family } from '@duckrow/domain/families';
import type { Member } from '@duckrow/domain/members';
import type { Context } from '../../context';
import { deleteFrom, selectOneBy, upsertInto } from '../../db/statements';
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

export const deleteParentInvite = deleteFrom(parentInvites);

/** Every row that belongs to the family goes with it. */
export const deleteFamilyRow = deleteFrom(families);
