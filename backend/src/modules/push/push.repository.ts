import type { PushAddress } from '@duckrow/domain/notifications';
import { and, eq, ne, sql } from 'drizzle-orm';
import type { Db } from '../../db/connection';
import { prepared } from '../../db/statements';
import { sessions } from '../sessions/sessions.table';
import type { PushAlert, PushMessage } from './push.sender';
import { pushAddresses, pushQueue } from './push.table';

const selectDevices = prepared((db) =>
  db
    .select({ sessionId: pushAddresses.sessionId })
    .from(sessions)
    .innerJoin(pushAddresses, eq(pushAddresses.sessionId, sessions.id))
    .where(eq(sessions.accountId, sql.placeholder('accountId')))
    .prepare(),
);

export function listReachableSessionIds(db: Db, accountId: string): string[] {
  return selectDevices(db)
    .all({ accountId })
    .map((device) => device.sessionId);
}

/** A token names one phone, so it leaves whoever was signed in there before. */
export function savePushAddress(db: Db, sessionId: string, address: PushAddress): void {
  db.delete(pushAddresses)
    .where(and(eq(pushAddresses.token, address.token), ne(pushAddresses.sessionId, sessionId)))
    .run();
  db.insert(pushAddresses)
    .values({ sessionId, ...address })
    .onConflictDoUpdate({ target: pushAddresses.sessionId, set: address })
    .run();
}

export function insertPush(db: Db, sessionId: string, alert: PushAlert | null): void {
  db.insert(pushQueue).values({ sessionId, alert }).run();
}

export function listQueuedPushes(db: Db): (PushMessage & { id: number })[] {
  return db
    .select({
      id: pushQueue.id,
      alert: pushQueue.alert,
      address: { token: pushAddresses.token, gateway: pushAddresses.gateway },
    })
    .from(pushQueue)
    .innerJoin(pushAddresses, eq(pushAddresses.sessionId, pushQueue.sessionId))
    .orderBy(pushQueue.id)
    .all();
}

export function deletePush(db: Db, id: number): void {
  db.delete(pushQueue).where(eq(pushQueue.id, id)).run();
}
