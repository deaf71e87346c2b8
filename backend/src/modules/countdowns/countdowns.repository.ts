import type { Countdown } from '@duckrow/domain/countdowns';
import type { RecordSource } from '../sync/sync.source';

export const countdownSource: RecordSource<Countdown> = {
  collection: 'countdowns',
  find: () => undefined,
  listCurrent: () => [],
  audienceOf: () => [],
};
