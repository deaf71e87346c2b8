import type { Competition } from '@duckrow/domain/competitions/competitions';
import { sortBy } from '@duckrow/domain/lists';
import { timeBetween, WEEK } from '@duckrow/domain/time/instants';
import { listRecords } from '../../store/records';
import { selectMe, type AppState } from '../../store/store';
import type { Client } from '../client';

/** A win is news for a week, to those who were in the family when it happened. */
function recentWins(state: AppState): Competition[] {
  const me = selectMe(state);
  if (!me) return [];
  return listRecords(state.records, 'competitions').filter(
    ({ winnerIds, finishedAt }) =>
      winnerIds.length > 0 &&
      finishedAt !== null &&
      finishedAt >= me.joinedAt &&
      timeBetween(finishedAt, state.now) < WEEK,
  );
}

/** The id of the earliest recent win that this phone has not celebrated. */
export function selectWinToCelebrate(state: AppState): string | undefined {
  const unseen = recentWins(state).filter(({ id }) => !state.notes.celebratedCompetitionIds.includes(id));
  return sortBy(unseen, ({ finishedAt }) => finishedAt ?? '')[0]?.id;
}

/** Also forgets the wins that are too old to be shown again. */
export function noteCelebrated(client: Client, competitionId: string): Promise<void> {
  const state = client.store.getState();
  const seenIds = [...state.notes.celebratedCompetitionIds, competitionId];
  const recentIds = recentWins(state).map(({ id }) => id);
  return client.note({ celebratedCompetitionIds: recentIds.filter((id) => seenIds.includes(id)) });
}
