import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';

/** Holds the cache, the outbox and this phone's preferences. */
export type Storage = Pick<
  AsyncStorageStatic,
  'getItem' | 'setItem' | 'removeItem' | 'getAllKeys' | 'multiGet' | 'multiSet' | 'multiRemove'
>;

/** Holds the session token. A rejection means that it cannot be reached now, not that there is none. */
export interface TokenStorage {
  read: () => Promise<string | null>;
  write: (token: string) => Promise<void>;
  clear: () => Promise<void>;
}
