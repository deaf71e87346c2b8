import type { FamilyEdit } from '@duckrow/domain/families';
import { applyMemberEdit, buildChild, type MemberEdit, type NewChild } from '@duckrow/domain/members';
import { findRecord } from '../../../store/records';
import type { Edit, WriteKinds } from '../write-kind';

export interface FamilyWrites {
  createChild: NewChild;
  editMember: Edit<MemberEdit>;
  editFamily: Edit<FamilyEdit>;
}

export const familyWrites: WriteKinds<FamilyWrites> = {
  createChild: {
    label: 'family.unsentChild',
    creates: 'members',
    request: (child) => ({ method: 'POST', url: '/members', data: child }),
    show: (draft, child, origin) => draft.put('members', buildChild(child, origin)),
    words: (child) => [child.displayName],
  },
  editMember: {
    label: 'family.unsentProfile',
    request: ({ id, changes }) => ({ method: 'PATCH', url: `/members/${id}`, data: changes }),
    show: (draft, { id, changes }) =>
      draft.change('members', id, (member) => applyMemberEdit(member, changes)),
    words: ({ id, changes }, records) => [
      changes.displayName ?? findRecord(records, 'members', id)?.displayName,
    ],
  },
  editFamily: {
    label: 'family.unsentDetails',
    request: ({ id, changes }) => ({ method: 'PATCH', url: `/families/${id}`, data: changes }),
    show: (draft, { id, changes }) => draft.change('families', id, (family) => ({ ...family, ...changes })),
    words: ({ changes }) => [changes.name, changes.timezone],
  },
};
