import { MIN_PARTICIPANTS, type Competition } from '@duckrow/domain/competitions/competitions';
import type { FamilyScope } from '../../context';
import {
  deletePointEntryRow,
  listEntriesLoggedBy,
  listEntriesOfMember,
  savePointEntry,
} from '../point-entries/point-entries.repository';
import { finishCompetition } from './competitions.finish';
import { listCompetitions, saveCompetition } from './competitions.repository';

function removeParticipant(scope: FamilyScope, competition: Competition, memberId: string): void {
  const remaining = {
    ...competition,
    participantIds: competition.participantIds.filter((id) => id !== memberId),
    winnerIds: competition.winnerIds.filter((id) => id !== memberId),
    totals: Object.fromEntries(Object.entries(competition.totals).filter(([id]) => id !== memberId)),
  };
  const cannotGoOn = remaining.status === 'active' && remaining.participantIds.length < MIN_PARTICIPANTS;
  if (cannotGoOn) finishCompetition(scope, remaining, []);
  else saveCompetition(scope, remaining);
}

export function forgetMemberInCompetitions(scope: FamilyScope, memberId: string): void {
  for (const entry of listEntriesOfMember(scope.db, memberId)) deletePointEntryRow(scope, entry.id);
  for (const entry of listEntriesLoggedBy(scope.db, memberId)) {
    savePointEntry(scope, { ...entry, loggedBy: null });
  }
  for (const competition of listCompetitions(scope)) {
    if (competition.participantIds.includes(memberId)) removeParticipant(scope, competition, memberId);
  }
}
