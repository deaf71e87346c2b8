import { addTime, DAY, MINUTE, SECOND, timeBetween, type Instant } from '@duckrow/domain/time/instants';
import type { Db } from '../../db/connection';
import { deletePush, postponePush, type QueuedPush } from './push.queue';
import { deletePushAddress } from './push.repository';
import type { PushOutcome } from './push.sender';

const FIRST_RETRY_DELAY = 10 * SECOND;
const LONGEST_RETRY_DELAY = 15 * MINUTE;

export function isStale(push: QueuedPush, now: Instant): boolean {
  return timeBetween(push.queuedAt, now) > DAY;
}

function retryTime({ failures }: QueuedPush, now: Instant): Instant {
  return addTime(now, Math.min(FIRST_RETRY_DELAY * 2 ** failures, LONGEST_RETRY_DELAY));
}

function withoutDiskFlush({ $client: sqlite }: Db, write: () => void): void {
  sqlite.exec('PRAGMA synchronous = NORMAL');
  try {
    write();
  } finally {
    sqlite.exec('PRAGMA synchronous = FULL');
  }
}

/** A flush would stall every request, and the worst that a power cut can do here is repeat a push. */
export function saveOutcome(db: Db, push: QueuedPush, outcome: PushOutcome, now: Instant): void {
  withoutDiskFlush(db, () => {
    if (outcome === 'retry') postponePush(db, push.id, retryTime(push, now));
    else if (outcome === 'dead-token') deletePushAddress(db, push.address);
    else deletePush(db, push.id);
  });
}
