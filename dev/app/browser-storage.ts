import type { Storage, TokenStorage } from '@duckrow/frontend/src/services/storage';
import { createStore, del, delMany, get, getMany, keys, set, setMany } from 'idb-keyval';
import { previewOptions } from './preview-options';

const rows = createStore(`${previewOptions.phone}-storage`, 'rows');

export const browserStorage: Storage = {
  getItem: async (key) => (await get<string>(key, rows)) ?? null,
  setItem: (key, value) => set(key, value, rows),
  removeItem: (key) => del(key, rows),
  getAllKeys: () => keys<string>(rows),
  multiGet: async (wanted) => {
    const values = await getMany<string>([...wanted], rows);
    return wanted.map((key, index) => [key, values[index] ?? null]);
  },
  multiSet: (pairs) =>
    setMany(
      pairs.map(([key, value]) => [key, value]),
      rows,
    ),
  multiRemove: (unwanted) => delMany([...unwanted], rows),
};

export const browserTokenStorage: TokenStorage = {
  read: () => browserStorage.getItem('token'),
  write: (token) => browserStorage.setItem('token', token),
  clear: () => browserStorage.removeItem('token'),
};
