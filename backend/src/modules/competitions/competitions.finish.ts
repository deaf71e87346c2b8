import type { Competition } from '@duckrow/domain/competitions/competitions';
import { endDateOf, endsAtFor } from '@duckrow/domain/competitions/end-dates';
import { leaderIdsOf } from '@duckrow/domain/competitions/standings';
import type { Instant } from '@duckrow/domain/time/instants';
import type { FamilyScope } from '../../context';
import { settleNoLaterThan } from '../alarms/alarms.repository';
import { listMembers } from '../members/members.repository';
import { queuePush } from '../push/push.service';
import type { PushText } from '../push/push.texts';
import { listActiveCompetitions, saveCompetition } from './competitions.repository';

function resultText(winnerCount: number): PushText {
  if (winnerCount === 0) return 'competitionEnded';
  return winnerCount === 1 ? 'competitionWon' : 'competitionShared';
}

function tellEveryone(scope: FamilyScope, { id, name, winnerIds }: Competition): void {
  const everyone = listMembers(scope);
  const winner = everyone.find((member) => winnerIds.includes(member.id));
  queuePush(scope, everyone, {
    topic: 'competitions',
    text: resultText(winnerIds.length),
    values: { title: name, name: winner?.displayName ?? '' },
    link: { kind: 'competition', id },
  });
}

export function finishCompetition(
  scope: FamilyScope,
  competition: Competition,
  winnerIds: string[],
  finishedAt: Instant = scope.now,
): void {
  const finished = saveCompetition(scope, { ...competition, status: 'finished', winnerIds, finishedAt });
  tellEveryone(scope, finished);
}

export function finishDueCompetitions(scope: FamilyScope): void {
  for (const competition of listActiveCompetitions(scope)) {
    const { endsAt } = competition;
    if (endsAt === null) continue;
    if (endsAt <= scope.now) finishCompetition(scope, competition, leaderIdsOf(competition), endsAt);
    else settleNoLaterThan(scope, endsAt);
  }
}

/** A competition that ends with its last day keeps that day when the family's zone changes. */
export function moveCompetitionsToNewZone(scope: FamilyScope, oldZone: string): void {
  for (const competition of listActiveCompetitions(scope)) {
    const lastDay = endDateOf(competition, oldZone);
    if (lastDay && competition.endsAt === endsAtFor(lastDay, oldZone)) {
      saveCompetition(scope, { ...competition, endsAt: endsAtFor(lastDay, scope.family.timezone) });
    }
  }
  finishDueCompetitions(scope);
}
