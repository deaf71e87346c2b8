import type { PushAddress } from '@duckrow/domain/notifications';
import type { Instant } from '@duckrow/domain/time/instants';
import { and, eq, ne, sql } from 'drizzle-orm';
import type { Db } from '../../db/connection';
import { prepared } from '../../db/statements';
import { sessions } from '../sessions/sessions.table';
import { pushAddresses } from './push.table';

export interface Device {
  sessionId: string;
  silentPushAt: Instant | null;
}

const selectDevices = prepared((db) =>
  db
    .select({ sessionId: pushAddresses.sessionId, silentPushAt: pushAddresses.silentPushAt })
    .from(sessions)
    .innerJoin(pushAddresses, eq(pushAddresses.sessionId, sessions.id))
    .where(eq(sessions.accountId, sql.placeholder('accountId')))
    .prepare(),
);

export function listReachableDevices(db: Db, accountId: string): Device[] {
  return selectDevices(db).all({ accountId });
}

const updateSilentPushAt = prepared((db) =>
  db
    .update(pushAddresses)
    .set({ silentPushAt: sql`${sql.placeholder('dueAt')}` })
    .where(eq(pushAddresses.sessionId, sql.placeholder('sessionId')))
    .prepare(),
);

export function noteSilentPush(db: Db, sessionId: string, dueAt: Instant): void {
  updateSilentPushAt(db).run({ sessionId, dueAt });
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

/** The pushes that wait for the address go with it. */
export function deletePushAddress(db: Db, { token, gateway }: PushAddress): void {
  db.delete(pushAddresses)
    .where(and(eq(pushAddresses.token, token), eq(pushAddresses.gateway, gateway)))
    .run();
}
