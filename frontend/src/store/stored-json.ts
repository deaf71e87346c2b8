import type { Storage } from '../services/storage';

/** Every key starts with the version of the stored format, so that a later release can tell what to migrate. */
export function storageKey(name: string): string {
  return `v1/${name}`;
}

// Only this app writes these rows, each with the type that it reads back.
const parseRow: <Value>(text: string) => Value = JSON.parse;

export async function readJson<Value>(storage: Storage, key: string): Promise<Value | null> {
  const text = await storage.getItem(key);
  return text === null ? null : parseRow<Value>(text);
}

export function writeJson(storage: Storage, key: string, value: unknown): Promise<void> {
  return storage.setItem(key, JSON.stringify(value));
}

export async function listKeys(storage: Storage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export async function readAllJson<Value>(storage: Storage, prefix: string): Promise<Value[]> {
  const keys = await listKeys(storage, prefix);
  const rows = keys.length > 0 ? await storage.multiGet(keys) : [];
  return rows.flatMap(([, text]) => (text === null ? [] : [parseRow<Value>(text)]));
}

/** AsyncStorage rejects an empty list. */
export async function removeKeys(storage: Storage, keys: string[]): Promise<void> {
  if (keys.length > 0) await storage.multiRemove(keys);
}
