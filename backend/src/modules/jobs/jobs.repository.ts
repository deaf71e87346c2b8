import type { Job } from '@duckrow/domain/jobs/jobs';
import type { RecordSource } from '../sync/sync.source';

export const jobSource: RecordSource<Job> = {
  collection: 'jobs',
  find: () => undefined,
  listCurrent: () => [],
  audienceOf: () => [],
};
