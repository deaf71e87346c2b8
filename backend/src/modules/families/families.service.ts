import { randomUUID } from 'node:crypto';
import type { JoinFamily, MembershipOrNone, NewFamily } from '@duckrow/domain/families';
import type { AccountContext } from '../../context';
import { RuleError } from '../../errors';
import { listParents } from '../members/members.repository';
import { addMember } from '../members/members.service';
import { queuePush } from '../push/push.service';
import { newFamilyCode, redeemInviteCode } from './families.invites';
import { hideCodeFromChildren, saveFamily } from './families.repository';

export function describeMembership({
  member,
  family,
}: Pick<AccountContext, 'member' | 'family'>): MembershipOrNone {
  if (!member || !family) return { member: null, family: null };
  return { member, family: hideCodeFromChildren(family, member) };
}

export function createFamily(
  context: AccountContext,
  { name, timezone, ...profile }: NewFamily,
): MembershipOrNone {
  if (context.member) throw new RuleError('already-in-family');
  const family = saveFamily(context, {
    id: randomUUID(),
    name,
    timezone,
    createdAt: context.now,
    ...newFamilyCode(context),
  });
  const member = addMember(
    { ...context, family },
    { ...profile, role: 'parent', authUserId: context.session.accountId, hasEmail: true },
  );
  return describeMembership({ member, family });
}

export function joinFamily(
  context: AccountContext,
  { inviteCode, ...profile }: JoinFamily,
): MembershipOrNone {
  if (context.member) throw new RuleError('already-in-family');
  const { family, role } = redeemInviteCode(context, inviteCode);
  const scope = { ...context, family };
  const earlierParents = listParents(scope);
  const member = addMember(scope, {
    ...profile,
    role,
    authUserId: context.session.accountId,
    hasEmail: true,
  });
  queuePush(scope, earlierParents, {
    topic: 'family',
    text: role === 'parent' ? 'parentJoined' : 'childJoined',
    values: { name: member.displayName },
    link: { kind: 'member', id: member.id },
  });
  return describeMembership({ member, family });
}
