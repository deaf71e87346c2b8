import type { Instant } from '@duckrow/domain/time/instants';
import { and, eq, gte, sql } from 'drizzle-orm';
import type { Db } from '../../db/connection';
import { prepared, selectOneBy, upsertInto } from '../../db/statements';
import { sessions } from '../sessions/sessions.table';
import { epochOf } from '../sync/sync.repository';
import { givenWarnings, scheduleReports } from './warnings.table';

export const saveScheduleReport = upsertInto(scheduleReports);
export const findGivenWarning = selectOneBy(givenWarnings, givenWarnings.id);
export const saveGivenWarning = upsertInto(givenWarnings);

const selectReportReaching = prepared((db) =>
  db
    .select({ id: scheduleReports.id })
    .from(sessions)
    .innerJoin(scheduleReports, eq(scheduleReports.id, sessions.id))
    .where(
      and(
        eq(sessions.accountId, sql.placeholder('accountId')),
        eq(scheduleReports.epoch, sql.placeholder('epoch')),
        gte(scheduleReports.position, sql.placeholder('position')),
        gte(scheduleReports.until, sql.placeholder('until')),
      ),
    )
    .prepare(),
);

/** Whether one of an account's phones knew of a change when it scheduled notifications up to an instant. */
export function hasPhoneScheduled(db: Db, accountId: string, position: number, until: Instant): boolean {
  return selectReportReaching(db).get({ accountId, epoch: epochOf(db), position, until }) !== undefined;
}
