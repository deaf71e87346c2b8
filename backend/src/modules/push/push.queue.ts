import type { Instant } from '@duckrow/domain/time/instants';
import { and, eq, isNotNull, isNull, lte, min, or, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Db } from '../../db/connection';
import { prepared } from '../../db/statements';
import type { PushAlert, PushMessage } from './push.sender';
import { pushAddresses, pushQueue } from './push.table';

export type QueuedPush = typeof pushQueue.$inferSelect & PushMessage;

const withId = eq(pushQueue.id, sql.placeholder('id'));
const ofDevice = eq(pushQueue.sessionId, sql.placeholder('sessionId'));
const isDue = lte(pushQueue.dueAt, sql.placeholder('now'));
// A visible push that is not yet due holds back the ones behind it. A silent one lets them pass.
const isInLine = or(isNotNull(pushQueue.alert), isDue);

const newRow = {
  sessionId: sql.placeholder('sessionId'),
  queuedAt: sql.placeholder('now'),
  dueAt: sql.placeholder('dueAt'),
};

const insertAlert = prepared((db) =>
  db
    .insert(pushQueue)
    .values({ ...newRow, alert: sql.placeholder('alert') })
    .prepare(),
);

export function insertVisiblePush({ db, now }: Context, sessionId: string, alert: PushAlert): void {
  insertAlert(db).run({ sessionId, alert, now, dueAt: now });
}

const insertSilent = prepared((db) => db.insert(pushQueue).values(newRow).prepare());
const deleteSilent = prepared((db) =>
  db
    .delete(pushQueue)
    .where(and(ofDevice, isNull(pushQueue.alert)))
    .prepare(),
);

export function replaceSilentPush({ db, now }: Context, sessionId: string, dueAt: Instant): void {
  deleteSilent(db).run({ sessionId });
  insertSilent(db).run({ sessionId, now, dueAt });
}

// Beside `min`, SQLite reads the other columns from that row, so this tests each device's first push.
const selectDueDevices = prepared((db) =>
  db
    .select({ sessionId: pushQueue.sessionId, firstId: min(pushQueue.id) })
    .from(pushQueue)
    .where(isInLine)
    .groupBy(pushQueue.sessionId)
    .having(isDue)
    .prepare(),
);

export function listDueSessionIds(db: Db, now: Instant): string[] {
  return selectDueDevices(db)
    .all({ now })
    .map((device) => device.sessionId);
}

const selectFirst = prepared((db) =>
  db
    .select({ push: pushQueue, address: { token: pushAddresses.token, gateway: pushAddresses.gateway } })
    .from(pushQueue)
    .innerJoin(pushAddresses, eq(pushAddresses.sessionId, pushQueue.sessionId))
    .where(and(ofDevice, isInLine))
    .orderBy(pushQueue.id)
    .prepare(),
);

export function findNextPush(db: Db, sessionId: string, now: Instant): QueuedPush | undefined {
  const first = selectFirst(db).get({ sessionId, now });
  return first && first.push.dueAt <= now ? { ...first.push, address: first.address } : undefined;
}

const updateAfterFailure = prepared((db) =>
  db
    .update(pushQueue)
    .set({ dueAt: sql`${sql.placeholder('dueAt')}`, failures: sql`${pushQueue.failures} + 1` })
    .where(withId)
    .prepare(),
);

export function postponePush(db: Db, id: number, dueAt: Instant): void {
  updateAfterFailure(db).run({ id, dueAt });
}

const deleteById = prepared((db) => db.delete(pushQueue).where(withId).prepare());

export function deletePush(db: Db, id: number): void {
  deleteById(db).run({ id });
}
