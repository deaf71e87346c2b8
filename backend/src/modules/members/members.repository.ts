import type { Member } from '@duckrow/domain/members';
import type { FamilyScope } from '../../context';
import { deleteFrom, selectAllBy, selectOneBy, upsertInto } from '../../db/statements';
import { logChange, logRemoval } from '../sync/sync.repository';
import type { RecordSource } from '../sync/sync.source';
import { members } from './members.table';

export const findMember = selectOneBy(members, members.id);
const selectByFamily = selectAllBy(members, members.familyId);
const upsertMember = upsertInto(members, ['authUserId']);
const deleteById = deleteFrom(members);

export function listMembers({ db, family }: FamilyScope): Member[] {
  return selectByFamily(db, family.id);
}

export function listParents(scope: FamilyScope): Member[] {
  return listMembers(scope).filter((member) => member.role === 'parent');
}

export const memberSource: RecordSource<Member> = {
  collection: 'members',
  find: findMember,
  listCurrent: listMembers,
  audienceOf: () => 'everyone',
};

export function saveMember(scope: FamilyScope, member: Member): Member {
  upsertMember(scope.db, member);
  logChange(scope, memberSource, member);
  return member;
}

export function deleteMemberRow(scope: FamilyScope, id: string): void {
  deleteById(scope.db, id);
  logRemoval(scope, 'members', id);
}
