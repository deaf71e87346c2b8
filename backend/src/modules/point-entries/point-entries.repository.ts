import type { PointEntry } from '@duckrow/domain/competitions/competitions';
import { HISTORY_PAGE_SIZE, type HistoryQuery } from '@duckrow/domain/sync';
import { and, desc, eq } from 'drizzle-orm';
import type { FamilyScope } from '../../context';
import type { Db } from '../../db/connection';
import { olderThanPage } from '../../db/history';
import { deleteFrom, selectAllBy, selectOneBy, upsertInto } from '../../db/statements';
import { listActiveCompetitions, listRecentlyFinished } from '../competitions/competitions.repository';
import { logChange, logRemoval } from '../sync/sync.repository';
import type { RecordSource } from '../sync/sync.source';
import { pointEntries } from './point-entries.table';

export const listEntriesOfCompetition = selectAllBy(pointEntries, pointEntries.competitionId);
export const listEntriesOfMember = selectAllBy(pointEntries, pointEntries.memberId);
export const listEntriesOfSubmission = selectAllBy(pointEntries, pointEntries.submissionId);
export const listEntriesLoggedBy = selectAllBy(pointEntries, pointEntries.loggedBy);
const upsertEntry = upsertInto(pointEntries);
const deleteById = deleteFrom(pointEntries);

export const pointEntrySource: RecordSource<PointEntry> = {
  collection: 'pointEntries',
  find: selectOneBy(pointEntries, pointEntries.id),
  listCurrent: (scope) =>
    [...listRecentlyFinished(scope), ...listActiveCompetitions(scope)].flatMap((competition) =>
      listEntriesOfCompetition(scope.db, competition.id),
    ),
  audienceOf: () => 'everyone',
};

/** A page of one competition's or one member's entries. */
export function listEntryPage(
  db: Db,
  field: 'competitionId' | 'memberId',
  id: string,
  page: HistoryQuery,
): PointEntry[] {
  return db
    .select()
    .from(pointEntries)
    .where(and(eq(pointEntries[field], id), olderThanPage(pointEntries.receivedAt, pointEntries.id, page)))
    .orderBy(desc(pointEntries.receivedAt), desc(pointEntries.id))
    .limit(HISTORY_PAGE_SIZE)
    .all();
}

export function savePointEntry(scope: FamilyScope, entry: PointEntry): PointEntry {
  upsertEntry(scope.db, entry);
  logChange(scope, pointEntrySource, entry);
  return entry;
}

export function deletePointEntryRow(scope: FamilyScope, id: string): void {
  deleteById(scope.db, id);
  logRemoval(scope, 'pointEntries', id);
}
