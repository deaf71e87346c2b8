import { applyMemberEdit, type MemberEdit } from '@duckrow/domain/members';
import { findRecord } from '../../../store/records';
import type { Edit, WriteKinds } from '../write-kind';

export interface FamilyWrites {
  editMember: Edit<MemberEdit>;
}

export const familyWrites: WriteKinds<FamilyWrites> = {
  editMember: {
    label: 'family.unsentProfile',
    request: ({ id, changes }) => ({ method: 'PATCH', url: `/members/${id}`, data: changes }),
    show: (draft, { id, changes }) =>
      draft.change('members', id, (member) => applyMemberEdit(member, changes)),
    words: ({ id, changes }, records) => [
      changes.displayName ?? findRecord(records, 'members', id)?.displayName,
    ],
  },
};
