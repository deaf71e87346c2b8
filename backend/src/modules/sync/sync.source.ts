import type { Member } from '@duckrow/domain/members';
import type { CollectionName, FamilyRecord } from '@duckrow/domain/records';
import type { FamilyContext, FamilyScope } from '../../context';
import type { Db } from '../../db/connection';
import { MissingError, NoRightError } from '../../errors';

/** The children who may see a record. Parents see all that their family holds. */
export type Audience = 'everyone' | string[];

export interface Identified {
  id: string;
}

export interface Visibility<Item> {
  collection: CollectionName;
  audienceOf(record: Item): Audience;
}

/** How to read one collection and who may see it. Lists, the change feed and media all ask here. */
export interface RecordSource<Item extends Identified> extends Visibility<Item> {
  find(db: Db, id: string): Item | undefined;
  /** What a phone caches, for the whole family. */
  listCurrent(scope: FamilyScope): Item[];
  /** Blanks the fields that a viewer may not see of a record that they may. */
  redact?(record: Item, viewer: Member): Item;
}

export function isInAudience(member: Member, audience: Audience): boolean {
  return member.role === 'parent' || audience === 'everyone' || audience.includes(member.id);
}

/** Those of the family's records that a viewer may see, as they may see them. */
export function shownTo<Item extends Identified>(
  viewer: Member,
  source: RecordSource<Item>,
  records: Item[],
): Item[] {
  return records
    .filter((record) => isInAudience(viewer, source.audienceOf(record)))
    .map((record) => source.redact?.(record, viewer) ?? record);
}

export function listVisible<Item extends Identified>(
  context: FamilyContext,
  source: RecordSource<Item>,
): Item[] {
  return shownTo(context.member, source, source.listCurrent(context));
}

/** A record that the caller may see: 404 if there is none, 403 if it is not for them. */
export function requireVisible<Item extends FamilyRecord>(
  context: FamilyContext,
  source: RecordSource<Item>,
  id: string,
): Item {
  const record = source.find(context.db, id);
  if (!record) throw new MissingError();
  const [shown] = shownTo(context.member, source, [record]);
  if (!shown || record.familyId !== context.family.id) throw new NoRightError();
  return shown;
}
