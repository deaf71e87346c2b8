import { MAX_WARN_HOURS } from '@duckrow/domain/jobs/jobs';
import { fallsAtNight } from '@duckrow/domain/jobs/warnings';
import { addTime, HOUR, type Instant } from '@duckrow/domain/time/instants';

export interface Warning {
  warnHours: number;
  warnAt: Instant;
}

/** A night-time warning brought forward to the evening. Null if that is further ahead than a job allows. */
export function eveningWarning(atNight: Warning, zone: string): Warning | null {
  for (let extra = 1; atNight.warnHours + extra <= MAX_WARN_HOURS; extra += 1) {
    const warnAt = addTime(atNight.warnAt, -extra * HOUR);
    if (!fallsAtNight(warnAt, zone)) return { warnHours: atNight.warnHours + extra, warnAt };
  }
  return null;
}
