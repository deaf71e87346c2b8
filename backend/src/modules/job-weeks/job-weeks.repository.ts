import type { JobWeek } from '@duckrow/domain/jobs/jobs';
import type { RecordSource } from '../sync/sync.source';

export const jobWeekSource: RecordSource<JobWeek> = {
  collection: 'jobWeeks',
  find: () => undefined,
  listCurrent: () => [],
  audienceOf: () => [],
};
