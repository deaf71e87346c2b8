import type { Competition } from '@duckrow/domain/competitions/competitions';
import { eq } from 'drizzle-orm';
import type { FamilyScope } from '../../context';
import type { Db } from '../../db/connection';
import { members } from '../members/members.table';
import { deletePush } from '../push/push.queue';
import { pushQueue } from '../push/push.table';
import { sessions } from '../sessions/sessions.table';
import { SOURCES } from '../sources';
import { findChange } from '../sync/sync.repository';

function hasBeenDeleted(db: Db, recordId: string): boolean {
  const change = findChange(db, recordId);
  return change !== undefined && !SOURCES[change.collection].find(db, recordId);
}

/** While a gateway is down, pushes wait for the rest of the family with a deleted member's name and titles in them. */
export function dropPushesAboutMember({ db, family }: FamilyScope, theirWins: Competition[]): void {
  const waiting = db
    .select({ id: pushQueue.id, alert: pushQueue.alert })
    .from(members)
    .innerJoin(sessions, eq(sessions.accountId, members.authUserId))
    .innerJoin(pushQueue, eq(pushQueue.sessionId, sessions.id))
    .where(eq(members.familyId, family.id))
    .all();

  for (const { id, alert } of waiting) {
    if (!alert) continue;
    if (theirWins.some((win) => win.id === alert.link.id) || hasBeenDeleted(db, alert.link.id))
      deletePush(db, id);
  }
}
