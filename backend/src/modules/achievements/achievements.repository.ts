import type { Achievement } from '@duckrow/domain/achievements';
import type { RecordSource } from '../sync/sync.source';

export const achievementSource: RecordSource<Achievement> = {
  collection: 'achievements',
  find: () => undefined,
  listCurrent: () => [],
  audienceOf: () => [],
};
