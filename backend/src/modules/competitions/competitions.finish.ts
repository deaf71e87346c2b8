import type { Competition } from '@duckrow/domain/competitions/competitions';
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
