import type { TermPeriod } from '@duckrow/domain/periods';
import type { RecordSource } from '../sync/sync.source';

export const termPeriodSource: RecordSource<TermPeriod> = {
  collection: 'termPeriods',
  find: () => undefined,
  listCurrent: () => [],
  audienceOf: () => [],
};
