import { historyCutoff } from '@duckrow/domain/sync';
import type { Task } from '@duckrow/domain/tasks';
import { and, count, eq, gte, inArray, isNull, sql } from 'drizzle-orm';
import type { FamilyScope } from '../../context';
import type { Db } from '../../db/connection';
import { deleteFrom, prepared, selectAllBy, selectOneBy, upsertInto } from '../../db/statements';
import { logChange, logRemoval } from '../sync/sync.repository';
import type { RecordSource } from '../sync/sync.source';
import { tasks } from './tasks.table';

export const findTask = selectOneBy(tasks, tasks.id);
export const listTasksOfChild = selectAllBy(tasks, tasks.childId);
const upsertTask = upsertInto(tasks);
const deleteById = deleteFrom(tasks);

const ofFamily = eq(tasks.familyId, sql.placeholder('familyId'));

// Two index ranges, where one OR would read every task that the family ever had.
const selectCurrent = prepared((db) => {
  const unfinished = db
    .select()
    .from(tasks)
    .where(and(ofFamily, isNull(tasks.rewardGivenAt)));
  const recent = db
    .select()
    .from(tasks)
    .where(and(ofFamily, gte(tasks.rewardGivenAt, sql.placeholder('cutoff'))));
  return unfinished.unionAll(recent).prepare();
});

const selectActiveCount = prepared((db) =>
  db
    .select({ count: count() })
    .from(tasks)
    .where(
      and(
        eq(tasks.childId, sql.placeholder('childId')),
        inArray(tasks.status, ['open', 'submitted', 'declined']),
      ),
    )
    .prepare(),
);

export const taskSource: RecordSource<Task> = {
  collection: 'tasks',
  find: findTask,
  listCurrent: ({ db, family, now }) =>
    selectCurrent(db).all({ familyId: family.id, cutoff: historyCutoff(now) }),
  audienceOf: (task) => [task.childId],
};

export function countActiveTasks(db: Db, childId: string): number {
  return selectActiveCount(db).get({ childId })?.count ?? 0;
}

export function saveTask(scope: FamilyScope, task: Task): Task {
  upsertTask(scope.db, task);
  logChange(scope, taskSource, task);
  return task;
}

export function deleteTaskRow(scope: FamilyScope, id: string): void {
  deleteById(scope.db, id);
  logRemoval(scope, 'tasks', id);
}
