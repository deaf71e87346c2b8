import { isRunning, mayParentsTakePart, type Competition } from '@duckrow/domain/competitions/competitions';
import type { FamilyContext } from '../../context';
import { RuleError } from '../../errors';
import { listMembers, memberSource } from '../members/members.repository';
import { requireVisible } from '../sync/sync.source';
import { competitionSource } from './competitions.repository';

/** A competition that can still change. A finished one is read-only. */
export function requireRunningCompetition(context: FamilyContext, id: string): Competition {
  const competition = requireVisible(context, competitionSource, id);
  if (!isRunning(competition, context.now)) throw new RuleError('competition-finished');
  return competition;
}

export function requireAllowedParticipants(context: FamilyContext, participantIds: string[]): void {
  const participants = participantIds.map((id) => requireVisible(context, memberSource, id));
  const hasParent = participants.some((member) => member.role === 'parent');
  if (hasParent && !mayParentsTakePart(listMembers(context))) throw new RuleError('parents-cannot-compete');
}
