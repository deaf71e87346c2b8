import { MAX_WARN_HOURS, type JobWeek } from '@duckrow/domain/jobs/jobs';
import { warningsBetween, type ScheduleReport } from '@duckrow/domain/jobs/warnings';
import type { Member } from '@duckrow/domain/members';
import { addTime, DAY, HOUR } from '@duckrow/domain/time/instants';
import type { FamilyContext, FamilyScope } from '../../context';
import { InvalidError } from '../../errors';
import { settleNoLaterThan } from '../alarms/alarms.repository';
import { loadRota } from '../jobs/jobs.rota';
import { findMember } from '../members/members.repository';
import { askToReschedule } from '../push/push.reschedule';
import { queuePush } from '../push/push.service';
import { parseCursor } from '../sync/sync.cursor';
import { findChange } from '../sync/sync.repository';
import {
  findGivenWarning,
  hasPhoneScheduled,
  saveGivenWarning,
  saveScheduleReport,
} from './warnings.repository';

/** How long after the due time a warning that was held up is still worth sending. */
const GRACE = HOUR;

/** Reaches past next Monday, when a family with jobs is settled anyway. */
const LOOK_AHEAD = 8 * DAY;

export function noteSchedule({ db, session }: FamilyContext, report: ScheduleReport): void {
  const cursor = parseCursor(report.cursor);
  if (!cursor) throw new InvalidError('invalid', 'cursor: Not a cursor of the change feed');
  saveScheduleReport(db, {
    id: session.id,
    epoch: cursor.epoch,
    position: cursor.position,
    until: report.until,
  });
}

/** After a change to these children's warnings, has the server and every phone that rings them plan again. */
export function replanWarnings(scope: FamilyScope, childIds: string[]): void {
  askToReschedule(scope, childIds);
  settleNoLaterThan(scope, scope.now);
}

// Goes by the job's last change and not the week's, because a phone plans a week before the server opens it.
function ringsOnPhone({ db }: FamilyScope, child: Member, week: JobWeek): boolean {
  const change = findChange(db, week.jobId);
  return change !== undefined && hasPhoneScheduled(db, child.authUserId, change.position, week.warnAt);
}

function pushWarning(scope: FamilyScope, child: Member, week: JobWeek): void {
  const due = new Date(week.dueAt).toLocaleString(child.language, {
    timeZone: scope.family.timezone,
    weekday: 'long',
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  });
  queuePush(scope, [child], {
    topic: 'jobs',
    text: 'jobWarning',
    values: { title: week.title, due },
    link: { kind: 'job', id: week.jobId, weekOf: week.weekOf },
  });
}

/** A week that has since moved to another time or child is warned of afresh. */
function warnOnce(scope: FamilyScope, week: JobWeek): void {
  const { id, jobId, childId, warnAt } = week;
  const given = findGivenWarning(scope.db, id);
  if (given?.childId === childId && given.warnAt === warnAt) return;

  saveGivenWarning(scope.db, { id, jobId, childId, warnAt });
  const child = findMember(scope.db, childId);
  if (child && !ringsOnPhone(scope, child, week)) pushWarning(scope, child, week);
}

export function pushUnscheduledWarnings(scope: FamilyScope): void {
  const oldestDueAt = addTime(scope.now, -GRACE);
  const oldestWarnAt = addTime(oldestDueAt, -MAX_WARN_HOURS * HOUR);
  for (const week of warningsBetween(loadRota(scope), oldestWarnAt, addTime(scope.now, LOOK_AHEAD))) {
    if (week.warnAt > scope.now) return settleNoLaterThan(scope, week.warnAt);
    if (week.dueAt > oldestDueAt) warnOnce(scope, week);
  }
}
