import type { PointEntry } from '@duckrow/domain/competitions/competitions';
import type { RecordSource } from '../sync/sync.source';

export const pointEntrySource: RecordSource<PointEntry> = {
  collection: 'pointEntries',
  find: () => undefined,
  listCurrent: () => [],
  audienceOf: () => [],
};
