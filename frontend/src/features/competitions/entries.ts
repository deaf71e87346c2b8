import type { PointEntry } from '@duckrow/domain/competitions/competitions';
import { isStanding, newestFirst } from '@duckrow/domain/competitions/point-entries';
import { findRecord } from '../../store/records';
import type { AppState } from '../../store/store';

/** Pages of history brought up to date by the cache. Cached entries past the last page wait, so the list has no gap. */
export function mergeEntries(paged: PointEntry[], cached: PointEntry[]): PointEntry[] {
  const pagedBackTo = paged.at(-1)?.receivedAt ?? '';
  const entries = [...paged, ...cached.filter((entry) => entry.receivedAt >= pagedBackTo)];
  return newestFirst([...new Map(entries.map((entry) => [entry.id, entry])).values()]);
}

/** The part of a participant's total that is still in the outbox. */
export function waitingPointsOf(
  { outbox, records }: AppState,
  competitionId: string,
  memberId: string,
): number {
  return outbox
    .filter((write) => write.name === 'logPoints' && write.state === 'waiting')
    .flatMap((write) => findRecord(records, 'pointEntries', write.input.id) ?? [])
    .filter(
      (entry) => entry.competitionId === competitionId && entry.memberId === memberId && isStanding(entry),
    )
    .reduce((sum, entry) => sum + entry.points, 0);
}

export function countRefusedEntries({ outbox }: AppState, competitionId: string): number {
  return outbox.filter(
    ({ state, input }) =>
      state === 'refused' && 'competitionId' in input && input.competitionId === competitionId,
  ).length;
}
