import { shiftWeek } from '@duckrow/domain/jobs/mondays';
import { sortBy } from '@duckrow/domain/lists';
import { mondayOf, shiftDate, type PlainDate, type TimeOfDay } from '@duckrow/domain/time/dates';
import { addTime, MINUTE, type Instant } from '@duckrow/domain/time/instants';
import { dateAt, instantAt } from '@duckrow/domain/time/zones';

/** A running server whose clock can be moved. */
export interface MovableServer {
  url: string;
  now: () => Instant;
  /** Moves the clock and runs the scheduled work that is then due. */
  runUntil: (instant: Instant) => Promise<void>;
}

/** Weeks are counted from this one, which is 0. The family starts the weekend before its first. */
export const FIRST_WEEK = -7;

/** What the family has done up to now. Steps are noted in any order, and played in the order of their times. */
export class Timeline {
  readonly now: Instant;
  readonly zone: string;
  private readonly steps: { instant: Instant; take: () => Promise<unknown> }[] = [];

  constructor(now: Instant, zone: string) {
    this.now = now;
    this.zone = zone;
  }

  /** Today is 0 and yesterday -1. */
  day(fromToday: number): PlainDate {
    return shiftDate(dateAt(this.now, this.zone), fromToday);
  }

  dayInWeek(week: number, weekday: number): PlainDate {
    return shiftDate(shiftWeek(mondayOf(this.day(0)), week), weekday - 1);
  }

  onDay(fromToday: number, time: TimeOfDay): Instant {
    return instantAt(this.day(fromToday), time, this.zone);
  }

  inWeek(week: number, weekday: number, time: TimeOfDay): Instant {
    return instantAt(this.dayInWeek(week, weekday), time, this.zone);
  }

  minutesAgo(minutes: number): Instant {
    return addTime(this.now, -minutes * MINUTE);
  }

  at(instant: Instant, take: () => Promise<unknown>): void {
    this.steps.push({ instant, take });
  }

  async playOn(server: MovableServer): Promise<void> {
    for (const { instant, take } of sortBy(this.steps, (step) => step.instant)) {
      await server.runUntil(instant);
      await take();
    }
    await server.runUntil(this.now);
  }
}
