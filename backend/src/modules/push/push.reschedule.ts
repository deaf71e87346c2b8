import type { Member } from '@duckrow/domain/members';
import type { FamilyContext, FamilyScope } from '../../context';
import { listMembers } from '../members/members.repository';
import { queueSilentPush } from './push.service';

/** Wakes the closed apps that ring for these members, so that they reschedule. A caller's own device knows already. */
export function askToReschedule(scope: FamilyScope | FamilyContext, memberIds: string[]): void {
  const members = listMembers(scope);
  const concernsChild = members.some(({ id, role }) => role === 'child' && memberIds.includes(id));
  const ringsForThem = (member: Member): boolean =>
    memberIds.includes(member.id) || (concernsChild && member.role === 'parent' && member.hearsChildren);

  queueSilentPush(scope, members.filter(ringsForThem), 'session' in scope ? scope.session.id : undefined);
}
