import type { Deadline } from '@duckrow/domain/deadlines';
import { historyCutoff } from '@duckrow/domain/sync';
import { and, eq, gte, sql } from 'drizzle-orm';
import type { FamilyScope } from '../../context';
import { deleteFrom, prepared, selectAllBy, selectOneBy, upsertInto } from '../../db/statements';
import { logChange, logRemoval } from '../sync/sync.repository';
import type { RecordSource } from '../sync/sync.source';
import { deadlines } from './deadlines.table';

export const listDeadlinesOfChild = selectAllBy(deadlines, deadlines.childId);
export const listDeadlinesCreatedBy = selectAllBy(deadlines, deadlines.createdBy);
const upsertDeadline = upsertInto(deadlines);
const deleteById = deleteFrom(deadlines);

const ofFamily = eq(deadlines.familyId, sql.placeholder('familyId'));

// Two index ranges, where one OR would read every deadline that the family ever had.
const selectCurrent = prepared((db) => {
  const unfinished = db
    .select()
    .from(deadlines)
    .where(and(ofFamily, eq(deadlines.done, false)));
  const recent = db
    .select()
    .from(deadlines)
    .where(and(ofFamily, eq(deadlines.done, true), gte(deadlines.dueAt, sql.placeholder('cutoff'))));
  return unfinished.unionAll(recent).orderBy(deadlines.dueAt).prepare();
});

export const deadlineSource: RecordSource<Deadline> = {
  collection: 'deadlines',
  find: selectOneBy(deadlines, deadlines.id),
  listCurrent: ({ db, family, now }) =>
    selectCurrent(db).all({ familyId: family.id, cutoff: historyCutoff(now) }),
  audienceOf: (deadline) => [deadline.childId],
};

export function saveDeadline(scope: FamilyScope, deadline: Deadline): Deadline {
  upsertDeadline(scope.db, deadline);
  logChange(scope, deadlineSource, deadline);
  return deadline;
}

export function deleteDeadlineRow(scope: FamilyScope, id: string): void {
  deleteById(scope.db, id);
  logRemoval(scope, 'deadlines', id);
}
