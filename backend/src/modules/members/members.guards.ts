import { mayActFor, type Member } from '@duckrow/domain/members';
import type { FamilyContext } from '../../context';
import { InvalidError, NoRightError } from '../../errors';
import { requireVisible } from '../sync/sync.source';
import { memberSource } from './members.repository';

export function requireParent(member: Member): void {
  if (member.role !== 'parent') throw new NoRightError();
}

export function requireChildOfFamily(context: FamilyContext, childId: string): Member {
  const child = requireVisible(context, memberSource, childId);
  if (child.role !== 'child') throw new InvalidError('not-a-child');
  return child;
}

/** The child themself, or a child without an e-mail address for whom a parent is acting. */
export function requireActingFor(context: FamilyContext, childId: string): Member {
  const child = requireChildOfFamily(context, childId);
  if (!mayActFor(context.member, child)) throw new NoRightError();
  return child;
}
