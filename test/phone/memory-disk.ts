import nodeAxios from 'axios/dist/node/axios.cjs';

/** AsyncStorage in memory. Set `isFull` to have every write fail. */
export function memoryStorage(entries = {}) {
  const rows = new Map(Object.entries(entries));
  const storage = {
    rows,
    isFull: false,
    getItem: async (key) => rows.get(key) ?? null,
    getAllKeys: async () => [...rows.keys()],
    multiGet: async (keys) => keys.map((key) => [key, rows.get(key) ?? null]),
    removeItem: async (key) => void rows.delete(key),
    async setItem(key, value) {
      if (storage.isFull) throw new Error('The disk is full');
      rows.set(key, value);
    },
    // One row at a time, as on iOS, where these are not transactions.
    async multiSet(pairs) {
      for (const [key, value] of pairs) await storage.setItem(key, value);
    },
    async multiRemove(keys) {
      for (const key of keys) await storage.removeItem(key);
    },
  };
  return storage;
}

/** Until the returned function is called, rows with this in their key can be neither written nor removed. */
export function failWritesTo(storage, keyPart) {
  const { setItem, removeItem } = storage;
  const failing = (write) => async (key, value) => {
    if (key.includes(keyPart)) throw new Error('The disk is full');
    await write(key, value);
  };
  Object.assign(storage, { setItem: failing(setItem), removeItem: failing(removeItem) });
  return () => Object.assign(storage, { setItem, removeItem });
}

/** The kept files, beside the temporary folder that the camera and the recorder write to. */
export function memoryFiles() {
  const kept = new Map();
  const temporary = new Map();
  const files = {
    kept,
    temporary,
    imageCacheClears: 0,
    async keep(uri, name) {
      kept.set(name, temporary.get(uri));
      temporary.delete(uri);
      return kept.get(name).length;
    },
    async download(url, headers, name) {
      kept.set(
        name,
        (await nodeAxios.get(url, { headers, responseType: 'arraybuffer', adapter: 'http' })).data,
      );
    },
    async toForm(name) {
      const form = new FormData();
      form.append('file', new Blob([kept.get(name)]), name);
      return form;
    },
    uriOf: (name) => `file:///kept/${name}`,
    list: async () => [...kept.keys()],
    remove: async (name) => void kept.delete(name),
    clearImageCache: async () => void (files.imageCacheClears += 1),
  };
  return files;
}

export function memoryTokenStorage() {
  let token = null;
  return {
    read: async () => token,
    write: async (written) => void (token = written),
    clear: async () => void (token = null),
  };
}
