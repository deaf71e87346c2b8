import { z } from 'zod';
import { instantField } from '../fields';
import { sortBy } from '../lists';
import { addTime, HOUR, type Instant } from '../time/instants';
import { wallClockAt } from '../time/zones';
import { MAX_WARN_HOURS, type JobTiming, type JobWeek } from './jobs';
import { weekAt } from './mondays';
import { startingWeek, timesIn } from './plan';
import { listWeeks, type Rota } from './rota';

const NIGHT_STARTS = '21:00';
const NIGHT_ENDS = '07:00';

/** A phone's word that its local notifications reflect the feed up to `cursor` and reach to `until`. */
export const scheduleReportSchema = z.object({ cursor: z.string().max(100), until: instantField });

export type ScheduleReport = z.output<typeof scheduleReportSchema>;

/** Proof, an excuse or a pause cancels a week's warning. */
export function needsWarning(week: JobWeek): boolean {
  return week.status === 'open' && !week.paused && !week.excused;
}

/** The weeks whose warning rings after `from` and no later than `until`, soonest first. */
export function warningsBetween(rota: Rota, from: Instant, until: Instant): JobWeek[] {
  const lastWeek = weekAt(addTime(until, MAX_WARN_HOURS * HOUR), rota.zone);
  const weeks = listWeeks(rota, weekAt(from, rota.zone), lastWeek)
    .filter(needsWarning)
    .filter((week) => week.warnAt > from && week.warnAt <= until);
  return sortBy(weeks, (week) => week.warnAt);
}

/** The warning for the next due time of a job with this timing. It may have passed already. */
export function comingWarningAt(timing: JobTiming, now: Instant, zone: string): Instant {
  return timesIn(timing, startingWeek(timing, now, zone), zone).warnAt;
}

export function fallsAtNight(instant: Instant, zone: string): boolean {
  const { time } = wallClockAt(instant, zone);
  return time >= NIGHT_STARTS || time < NIGHT_ENDS;
}
