import type { PointEntry } from '@duckrow/domain/competitions/competitions';
import { newestFirst } from '@duckrow/domain/competitions/point-entries';
import { useMemo } from 'react';
import { useRecords } from '../../../hooks/useRecords';

export type EntryOwner = 'competitionId' | 'memberId';

/** The entries on this phone of one competition or one member, newest first. */
export function useCachedEntries(owner: EntryOwner, id: string): PointEntry[] {
  const entries = useRecords('pointEntries');
  return useMemo(() => newestFirst(entries.filter((entry) => entry[owner] === id)), [entries, owner, id]);
}
