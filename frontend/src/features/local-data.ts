import type { Services } from '../services/services';
import { Cache } from '../store/cache';
import { createAppStore, type Store } from '../store/store';
import { Outbox } from './outbox/outbox';

/** What the phone holds of a family, in memory and on disk. */
export interface LocalData {
  services: Services;
  store: Store;
  cache: Cache;
  outbox: Outbox;
}

export function createLocalData(services: Services): LocalData {
  const store = createAppStore(services.clock.now());
  return { services, store, cache: new Cache(services.storage), outbox: new Outbox(services, store) };
}
