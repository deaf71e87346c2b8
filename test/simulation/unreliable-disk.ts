/** The same disk, where `beforeWrite` can delay, fail or stop each row and file. */
export function unreliableDisk({ storage, files, tokenStorage }, beforeWrite) {
  const unreliable =
    (write) =>
    async (...values) => {
      await beforeWrite();
      return write(...values);
    };

  // AsyncStorage runs its calls one after another.
  let lastCall = Promise.resolve();
  const inOrder =
    (call) =>
    (...values) => {
      const result = lastCall.then(() => call(...values));
      lastCall = result.catch(() => undefined);
      return result;
    };

  const setItem = unreliable(storage.setItem);
  const removeItem = unreliable(storage.removeItem);
  return {
    storage: {
      getItem: inOrder(storage.getItem),
      getAllKeys: inOrder(storage.getAllKeys),
      multiGet: inOrder(storage.multiGet),
      setItem: inOrder(setItem),
      removeItem: inOrder(removeItem),
      multiSet: inOrder(async (pairs) => {
        for (const [key, value] of pairs) await setItem(key, value);
      }),
      multiRemove: inOrder(async (keys) => {
        for (const key of keys) await removeItem(key);
      }),
    },
    files: { ...files, keep: unreliable(files.keep), remove: unreliable(files.remove) },
    tokenStorage: {
      ...tokenStorage,
      write: unreliable(tokenStorage.write),
      clear: unreliable(tokenStorage.clear),
    },
  };
}
