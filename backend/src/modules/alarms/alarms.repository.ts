import type { Instant } from '@duckrow/domain/time/instants';
import { eq, gt, lte, sql } from 'drizzle-orm';
import type { FamilyScope } from '../../context';
import type { Db } from '../../db/connection';
import { prepared } from '../../db/statements';
import { alarms } from './alarms.table';

const newTime = sql`excluded.dueAt`;

const bringAlarmForward = prepared((db) =>
  db
    .insert(alarms)
    .values({ familyId: sql.placeholder('familyId'), dueAt: sql.placeholder('dueAt') })
    .onConflictDoUpdate({
      target: alarms.familyId,
      set: { dueAt: newTime },
      setWhere: gt(alarms.dueAt, newTime),
    })
    .prepare(),
);

/** Has the family settled at this instant, unless it is to be settled sooner anyway. */
export function settleNoLaterThan({ db, family }: FamilyScope, dueAt: Instant): void {
  bringAlarmForward(db).run({ familyId: family.id, dueAt });
}

export function clearAlarm({ db, family }: FamilyScope): void {
  db.delete(alarms).where(eq(alarms.familyId, family.id)).run();
}

export function listDueFamilyIds(db: Db, now: Instant): string[] {
  return db
    .select()
    .from(alarms)
    .where(lte(alarms.dueAt, now))
    .orderBy(alarms.dueAt)
    .all()
    .map((alarm) => alarm.familyId);
}
