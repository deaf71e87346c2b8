import type { TimetableDay } from '@duckrow/domain/timetable';
import type { RecordSource } from '../sync/sync.source';

export const timetableSource: RecordSource<TimetableDay> = {
  collection: 'timetableDays',
  find: () => undefined,
  listCurrent: () => [],
  audienceOf: () => [],
};
