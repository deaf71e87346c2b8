import type { JobWeek } from '@duckrow/domain/jobs/jobs';
import { historyCutoff } from '@duckrow/domain/sync';
import type { PlainDate } from '@duckrow/domain/time/dates';
import { and, eq, gte, isNull, max, sql } from 'drizzle-orm';
import type { FamilyScope } from '../../context';
import type { Db } from '../../db/connection';
import { deleteFrom, prepared, selectAllBy, selectOneBy, upsertInto } from '../../db/statements';
import { logChange, logRemoval } from '../sync/sync.repository';
import type { RecordSource } from '../sync/sync.source';
import { jobWeeks } from './job-weeks.table';

export const findJobWeek = selectOneBy(jobWeeks, jobWeeks.id);
export const listWeeksOfJob = selectAllBy(jobWeeks, jobWeeks.jobId);
export const listWeeksOfChild = selectAllBy(jobWeeks, jobWeeks.childId);
const upsertJobWeek = upsertInto(jobWeeks);
const deleteById = deleteFrom(jobWeeks);

const ofFamily = eq(jobWeeks.familyId, sql.placeholder('familyId'));

// Two index ranges, where one OR would read every week that the family ever had.
const selectCurrent = prepared((db) => {
  const waiting = db
    .select()
    .from(jobWeeks)
    .where(and(ofFamily, isNull(jobWeeks.finishedAt)));
  const recent = db
    .select()
    .from(jobWeeks)
    .where(and(ofFamily, gte(jobWeeks.finishedAt, sql.placeholder('cutoff'))));
  return waiting.unionAll(recent).prepare();
});

const selectIn = prepared((db) =>
  db
    .select()
    .from(jobWeeks)
    .where(and(ofFamily, eq(jobWeeks.weekOf, sql.placeholder('weekOf'))))
    .prepare(),
);

const selectSince = prepared((db) =>
  db
    .select()
    .from(jobWeeks)
    .where(and(ofFamily, gte(jobWeeks.weekOf, sql.placeholder('weekOf'))))
    .prepare(),
);

const selectLast = prepared((db) =>
  db
    .select({ weekOf: max(jobWeeks.weekOf) })
    .from(jobWeeks)
    .where(eq(jobWeeks.jobId, sql.placeholder('jobId')))
    .prepare(),
);

export const jobWeekSource: RecordSource<JobWeek> = {
  collection: 'jobWeeks',
  find: findJobWeek,
  listCurrent: ({ db, family, now }) =>
    selectCurrent(db).all({ familyId: family.id, cutoff: historyCutoff(now) }),
  audienceOf: (week) => [week.childId],
};

export function listWeeksIn({ db, family }: FamilyScope, weekOf: PlainDate): JobWeek[] {
  return selectIn(db).all({ familyId: family.id, weekOf });
}

export function listWeeksSince({ db, family }: FamilyScope, weekOf: PlainDate): JobWeek[] {
  return selectSince(db).all({ familyId: family.id, weekOf });
}

export function lastStoredWeek(db: Db, jobId: string): PlainDate | undefined {
  return selectLast(db).get({ jobId })?.weekOf ?? undefined;
}

export function saveJobWeek(scope: FamilyScope, week: JobWeek): JobWeek {
  upsertJobWeek(scope.db, week);
  logChange(scope, jobWeekSource, week);
  return week;
}

export function deleteJobWeekRow(scope: FamilyScope, id: string): void {
  deleteById(scope.db, id);
  logRemoval(scope, 'jobWeeks', id);
}
