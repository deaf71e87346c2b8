import { groupBy } from '@duckrow/domain/lists';
import { COLLECTION_NAMES, type CollectionName, type RecordTypes } from '@duckrow/domain/records';
import type { Storage } from '../services/storage';
import { Draft, listRecords, type Records } from './records';
import { listKeys, readAllJson, removeKeys, storageKey } from './stored-json';

const SHARD_PREFIX = storageKey('cache/');
const CURSOR_KEY = storageKey('cursor');

/** The server's records as of a cursor. */
export interface Snapshot {
  confirmed: Records;
  cursor: string | null;
}

export const EMPTY_SNAPSHOT: Snapshot = { confirmed: {}, cursor: null };

/** The records of a collection whose ids start alike. Android cannot read back a row of over 2 MB. */
interface Shard {
  name: CollectionName;
  records: RecordTypes[CollectionName][];
}

function splitIntoShards(records: Records, names: readonly CollectionName[]): Map<string, Shard> {
  const shards = new Map<string, Shard>();
  for (const name of names) {
    for (const [initial, group] of groupBy(listRecords(records, name), (record) => record.id[0])) {
      shards.set(`${SHARD_PREFIX}${name}/${initial}`, { name, records: group });
    }
  }
  return shards;
}

function isSameShard(shard: Shard, other: Shard | undefined): boolean {
  return (
    shard.records.length === other?.records.length &&
    shard.records.every((record, index) => record === other.records[index])
  );
}

/** The confirmed records on the phone's disk. */
export class Cache {
  private readonly storage: Storage;
  /** What the disk holds, or null when a save that broke off has left that unknown. */
  private saved: Records | null = null;

  constructor(storage: Storage) {
    this.storage = storage;
  }

  async load(): Promise<Snapshot> {
    const draft = new Draft({});
    for (const { name, records } of await readAllJson<Shard>(this.storage, SHARD_PREFIX)) {
      for (const record of records) draft.put(name, record);
    }
    const cursor = await this.storage.getItem(CURSOR_KEY);
    this.saved = draft.records;
    return { confirmed: draft.records, cursor };
  }

  /** Writes the shards that differ, and the cursor last, so that a save that breaks off is made good by the next sync. */
  async save(confirmed: Records, cursor: string): Promise<void> {
    const { saved } = this;
    this.saved = null;
    const changedNames = COLLECTION_NAMES.filter((name) => confirmed[name] !== saved?.[name]);
    const before = splitIntoShards(saved ?? {}, changedNames);
    const after = splitIntoShards(confirmed, changedNames);
    const keysBefore = saved ? [...before.keys()] : await listKeys(this.storage, SHARD_PREFIX);

    const changed = [...after].filter(([key, shard]) => !isSameShard(shard, before.get(key)));
    if (changed.length > 0)
      await this.storage.multiSet(changed.map(([key, shard]) => [key, JSON.stringify(shard)]));
    await removeKeys(
      this.storage,
      keysBefore.filter((key) => !after.has(key)),
    );
    await this.storage.setItem(CURSOR_KEY, cursor);
    this.saved = confirmed;
  }

  async clear(): Promise<void> {
    this.saved = null;
    await this.storage.removeItem(CURSOR_KEY);
    await removeKeys(this.storage, await listKeys(this.storage, SHARD_PREFIX));
  }
}
