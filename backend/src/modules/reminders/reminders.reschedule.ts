import type { Member } from '@duckrow/domain/members';
import type { FamilyContext } from '../../context';
import { listMembers } from '../members/members.repository';
import { queueSilentPush } from '../push/push.service';

/** Wakes the closed apps, other than the caller's, that ring for these members, so that they reschedule. */
export function askToReschedule(context: FamilyContext, memberIds: string[]): void {
  const members = listMembers(context);
  const concernsChild = members.some(({ id, role }) => role === 'child' && memberIds.includes(id));
  const ringsForThem = (member: Member): boolean =>
    memberIds.includes(member.id) || (concernsChild && member.role === 'parent' && member.hearsChildren);

  queueSilentPush(
    context,
    members.filter((member) => member.id !== context.member.id && ringsForThem(member)),
  );
}
