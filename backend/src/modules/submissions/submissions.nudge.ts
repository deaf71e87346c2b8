import type { Submission } from '@duckrow/domain/submissions';
import { shiftDate } from '@duckrow/domain/time/dates';
import { addTime, DAY, type Instant } from '@duckrow/domain/time/instants';
import { dateAt, instantAt, wallClockAt } from '@duckrow/domain/time/zones';
import type { FamilyScope } from '../../context';
import { settleNoLaterThan } from '../alarms/alarms.repository';
import { findMember, listParents } from '../members/members.repository';
import { queuePush } from '../push/push.service';
import { REVIEWABLES } from './submissions.kinds';
import { listWaitingWithoutNudge, markNudged } from './submissions.repository';

const DAYTIME_FROM = '09:00';
const DAYTIME_UNTIL = '20:00';

function firstDaytimeFrom(instant: Instant, zone: string): Instant {
  const { date, time } = wallClockAt(instant, zone);
  if (time < DAYTIME_FROM) return instantAt(date, DAYTIME_FROM, zone);
  return time < DAYTIME_UNTIL ? instant : instantAt(shiftDate(date, 1), DAYTIME_FROM, zone);
}

/** Never before now, so that a server which comes back at night waits for the morning. */
function nudgeTimeOf({ family, now }: FamilyScope, photo: Submission): Instant {
  const dayOldAt = addTime(photo.receivedAt, DAY);
  return firstDaytimeFrom(dayOldAt > now ? dayOldAt : now, family.timezone);
}

function isDueToday(scope: FamilyScope, photo: Submission): boolean {
  const zone = scope.family.timezone;
  return dateAt(nudgeTimeOf(scope, photo), zone) === dateAt(scope.now, zone);
}

function nudgeParents(scope: FamilyScope, photo: Submission): void {
  const name = findMember(scope.db, photo.childId)?.displayName ?? '';
  queuePush(scope, listParents(scope), {
    topic: 'photos',
    text: 'photoWaiting',
    values: { name, title: REVIEWABLES[photo.kind].titleOf(scope, photo) },
    link: { kind: 'submission', id: photo.id },
  });
}

export function scheduleNudge(scope: FamilyScope, photo: Submission): void {
  settleNoLaterThan(scope, nudgeTimeOf(scope, photo));
}

/** One push names the oldest photo and covers all that fall due that day, since the review leads on to them. */
export function nudgeAboutWaitingPhotos(scope: FamilyScope): void {
  const waiting = listWaitingWithoutNudge(scope);
  const oldestDue = waiting.find((photo) => nudgeTimeOf(scope, photo) <= scope.now);
  if (oldestDue) nudgeParents(scope, oldestDue);

  for (const photo of waiting) {
    if (oldestDue && isDueToday(scope, photo)) markNudged(scope.db, photo.id);
    else scheduleNudge(scope, photo);
  }
}
