import { hash, randomBytes } from 'node:crypto';
import type { SessionGrant } from '@duckrow/domain/accounts';
import type { Family } from '@duckrow/domain/families';
import type { Member } from '@duckrow/domain/members';
import { addTime, DAY, timeBetween, type Instant } from '@duckrow/domain/time/instants';
import type { AccountContext, Context } from '../../context';
import type { Db } from '../../db/connection';
import { ApiError } from '../../errors';
import { deleteSession, deleteSessionsUnusedSince, saveSession, selectCaller } from './sessions.repository';
import type { Session } from './sessions.table';

const MAX_IDLE_TIME = 365 * DAY;

export interface Caller {
  session: Session;
  member: Member | null;
  family: Family | null;
  /** When time next changes something in the caller's family. */
  settleAt: Instant | null;
}

export function hashSecret(secret: string): string {
  return hash('sha256', secret, 'base64url');
}

export function startSession(
  { db, now }: Context,
  accountId: string,
  mayResetUntil: Instant | null = null,
): SessionGrant {
  const token = randomBytes(32).toString('base64url');
  saveSession(db, { id: hashSecret(token), accountId, lastUsedAt: now, mayResetUntil });
  return { token };
}

export function identifyCaller(db: Db, token: string | undefined, now: Instant): Caller {
  const caller = token ? selectCaller(db).get({ id: hashSecret(token) }) : undefined;
  const idleTime = caller ? timeBetween(caller.session.lastUsedAt, now) : Infinity;
  if (!caller || idleTime > MAX_IDLE_TIME) throw new ApiError(401, 'signed-out');
  return caller;
}

/** Noting use once a day keeps nearly every read free of a disk write. */
export function noteUse(db: Db, session: Session, now: Instant): void {
  if (timeBetween(session.lastUsedAt, now) > DAY) saveSession(db, { ...session, lastUsedAt: now });
}

/** Has the family's waiting syncs look again, so that a device whose session has ended hears of it at once. */
export function recheckWaitingDevices({ family, afterCommit }: AccountContext): void {
  if (family) afterCommit((runtime) => runtime.waitingSyncs.wake(family.id));
}

export function signOut(context: AccountContext): void {
  deleteSession(context.db, context.session.id);
  recheckWaitingDevices(context);
}

export function sweepIdleSessions({ db, now }: Context): void {
  deleteSessionsUnusedSince(db, addTime(now, -MAX_IDLE_TIME));
}
