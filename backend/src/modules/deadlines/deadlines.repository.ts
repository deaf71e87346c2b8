import type { Deadline } from '@duckrow/domain/deadlines';
import type { RecordSource } from '../sync/sync.source';

export const deadlineSource: RecordSource<Deadline> = {
  collection: 'deadlines',
  find: () => undefined,
  listCurrent: () => [],
  audienceOf: () => [],
};
