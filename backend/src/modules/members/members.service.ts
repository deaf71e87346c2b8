import { randomUUID } from 'node:crypto';
import { MAX_MEMBERS, type Member, type Profile } from '@duckrow/domain/members';
import type { FamilyScope } from '../../context';
import { RuleError } from '../../errors';
import { listMembers, saveMember } from './members.repository';

type Newcomer = Profile & Pick<Member, 'role' | 'authUserId' | 'hasEmail'>;

export function addMember(scope: FamilyScope, newcomer: Newcomer): Member {
  if (listMembers(scope).length >= MAX_MEMBERS) throw new RuleError('member-limit');
  return saveMember(scope, {
    ...newcomer,
    id: randomUUID(),
    familyId: scope.family.id,
    points: 0,
    mutedTopics: [],
    hearsChildren: false,
    joinedAt: scope.now,
  });
}
