import type { Competition } from '@duckrow/domain/competitions/competitions';
import type { RecordSource } from '../sync/sync.source';

export const competitionSource: RecordSource<Competition> = {
  collection: 'competitions',
  find: () => undefined,
  listCurrent: () => [],
  audienceOf: () => [],
};
