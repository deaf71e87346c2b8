import { daysBetween, shiftDate, type PlainDate } from '../time/dates';
import { addTime, type Instant } from '../time/instants';
import { dateAt, instantAt } from '../time/zones';
import type { Competition } from './competitions';

/** The last millisecond of a day in the family's zone. */
export function endsAtFor(endDate: PlainDate, zone: string): Instant {
  return addTime(instantAt(shiftDate(endDate, 1), '00:00', zone), -1);
}

export function endDateOf({ endsAt }: Pick<Competition, 'endsAt'>, zone: string): PlainDate | null {
  return endsAt && dateAt(endsAt, zone);
}

/** The end date that makes a rematch which starts now as long as the original. */
export function rematchEndDate(original: Competition, now: Instant, zone: string): PlainDate | null {
  const endDate = endDateOf(original, zone);
  return endDate && shiftDate(dateAt(now, zone), daysBetween(dateAt(original.createdAt, zone), endDate));
}
