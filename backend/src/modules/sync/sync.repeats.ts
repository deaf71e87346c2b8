import type { FamilyRecord } from '@duckrow/domain/records';
import type { FamilyContext } from '../../context';
import { NoRightError } from '../../errors';
import { findChange } from './sync.repository';
import { isInAudience, shownTo, type RecordSource } from './sync.source';
import { appliedEdits } from './sync.table';

/** The outcome of an earlier create under this id, if there was one. Its record may have gone since. */
export function findEarlierCreate<Item extends FamilyRecord>(
  { db, family, member }: FamilyContext,
  source: RecordSource<Item>,
  id: string,
): { record: Item | undefined } | undefined {
  const change = findChange(db, id);
  if (!change) return undefined;

  const isSameRecord = change.familyId === family.id && change.collection === source.collection;
  if (!isSameRecord || !isInAudience(member, change.seenBy)) throw new NoRightError();
  const record = source.find(db, id);
  return { record: record && shownTo(member, source, [record])[0] };
}

/** Notes an edit's key, and says whether it had been noted before. A refused edit rolls its key back. */
export function isRepeatedEdit({ db, member }: FamilyContext, key: string): boolean {
  return (
    db.insert(appliedEdits).values({ memberId: member.id, key }).onConflictDoNothing().run().changes === 0
  );
}
