import { setImmediate } from 'node:timers/promises';
import type { Family } from '@duckrow/domain/families';
import { transact, type FamilyScope } from '../context';
import { clearAlarm, listDueFamilyIds } from '../modules/alarms/alarms.repository';
import { finishDueCompetitions } from '../modules/competitions/competitions.finish';
import { findFamily } from '../modules/families/families.repository';
import { openJobWeeks } from '../modules/jobs/jobs.settle';
import { nudgeAboutWaitingPhotos } from '../modules/submissions/submissions.nudge';
import { pushUnscheduledWarnings } from '../modules/warnings/warnings.service';
import type { Runtime } from '../runtime';

/**
 * Brings a family up to the present, however long the server was down. Each step is safe to repeat, and
 * calls `settleNoLaterThan` for the next instant at which it has work.
 */
export function settle(scope: FamilyScope): void {
  clearAlarm(scope);
  openJobWeeks(scope);
  pushUnscheduledWarnings(scope);
  finishDueCompetitions(scope);
  nudgeAboutWaitingPhotos(scope);
}

export function settleFamily(runtime: Runtime, family: Family): void {
  transact(runtime, (context) => settle({ ...context, family }));
}

export async function settleDueFamilies(runtime: Runtime): Promise<void> {
  for (const familyId of listDueFamilyIds(runtime.db, runtime.clock.now())) {
    try {
      const family = findFamily(runtime.db, familyId);
      if (family) settleFamily(runtime, family);
    } catch (error) {
      runtime.logger.error({ err: error, familyId }, 'Settling a family failed');
    }
    // A whole time zone falls due at Monday 00:00, and requests must get through meanwhile.
    await setImmediate();
  }
}
