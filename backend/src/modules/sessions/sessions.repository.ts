import type { Instant } from '@duckrow/domain/time/instants';
import { and, eq, lt, ne, sql } from 'drizzle-orm';
import type { Db } from '../../db/connection';
import { deleteFrom, prepared, upsertInto } from '../../db/statements';
import { alarms } from '../alarms/alarms.table';
import { families } from '../families/families.table';
import { members } from '../members/members.table';
import { sessions, type Session } from './sessions.table';

export const saveSession = upsertInto(sessions);

/** All that a request needs to know of its sender, in one look-up. */
export const selectCaller = prepared((db) =>
  db
    .select({ session: sessions, member: members, family: families, settleAt: alarms.dueAt })
    .from(sessions)
    .leftJoin(members, eq(members.authUserId, sessions.accountId))
    .leftJoin(families, eq(families.id, members.familyId))
    .leftJoin(alarms, eq(alarms.familyId, members.familyId))
    .where(eq(sessions.id, sql.placeholder('id')))
    .prepare(),
);

export const deleteSession = deleteFrom(sessions);

export function deleteSessionsOfAccount(db: Db, accountId: string): void {
  db.delete(sessions).where(eq(sessions.accountId, accountId)).run();
}

export function deleteOtherSessions(db: Db, kept: Session): void {
  db.delete(sessions)
    .where(and(eq(sessions.accountId, kept.accountId), ne(sessions.id, kept.id)))
    .run();
}

export function deleteSessionsUnusedSince(db: Db, cutoff: Instant): void {
  db.delete(sessions).where(lt(sessions.lastUsedAt, cutoff)).run();
}
