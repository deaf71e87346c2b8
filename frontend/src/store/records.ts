import { COLLECTION_NAMES, type CollectionName, type RecordTypes } from '@duckrow/domain/records';
import type { Feed } from '@duckrow/domain/sync';

type Collections<Name extends CollectionName> = { [Each in Name]?: Map<string, RecordTypes[Each]> };

/** The family's records by collection and id, in no particular order. Change them only through a draft. */
export type Records = Collections<CollectionName>;

export function listRecords<Name extends CollectionName>(records: Records, name: Name): RecordTypes[Name][] {
  return Array.from(records[name]?.values() ?? []);
}

export function findRecord<Name extends CollectionName>(
  records: Records,
  name: Name,
  id: string | null | undefined,
): RecordTypes[Name] | undefined {
  return id ? records[name]?.get(id) : undefined;
}

/** Changes to a set of records. It copies only the collections that it touches, so screens skip the rest. */
export class Draft {
  readonly records: Records;
  private readonly original: Records;

  constructor(original: Records) {
    this.original = original;
    this.records = { ...original };
  }

  put<Name extends CollectionName>(name: Name, record: RecordTypes[Name]): void {
    this.ownCopyOf(name).set(record.id, record);
  }

  /** Does nothing if the record has gone, since an edit never brings one back. */
  change<Name extends CollectionName>(
    name: Name,
    id: string,
    edit: (record: RecordTypes[Name]) => RecordTypes[Name],
  ): void {
    const record = findRecord(this.records, name, id);
    if (record) this.put(name, edit(record));
  }

  remove(name: CollectionName, id: string): void {
    this.ownCopyOf(name).delete(id);
  }

  private ownCopyOf<Name extends CollectionName>(name: Name): Map<string, RecordTypes[Name]> {
    const records: Collections<Name> = this.records;
    const current = records[name];
    if (current && current !== this.original[name]) return current;
    const copy = new Map(current);
    records[name] = copy;
    return copy;
  }
}

export function applyFeed(records: Records, feed: Feed): Records {
  const draft = new Draft(feed.fresh ? {} : records);
  for (const name of COLLECTION_NAMES) {
    for (const record of feed.records[name] ?? []) draft.put(name, record);
    for (const id of feed.removed[name] ?? []) draft.remove(name, id);
  }
  return draft.records;
}
