import type { ScheduleReport } from '@duckrow/domain/jobs/warnings';
import type { Instant } from '@duckrow/domain/time/instants';
import type { Api } from '../../api/api';
import type { Records } from '../../store/records';

interface Schedule extends ScheduleReport {
  /** The server's jobs as of the cursor. */
  jobs: Records['jobs'];
  warningTimes: Instant[];
}

/** Whether the server would decide otherwise about some warning if it knew of the newer schedule. */
function isNews(schedule: Schedule, reported: Schedule): boolean {
  return (
    schedule.jobs !== reported.jobs ||
    schedule.until < reported.until ||
    schedule.warningTimes.some((time) => time > reported.until && time <= schedule.until)
  );
}

/** Tells the server which job warnings this phone will ring, so that it pushes only the others. */
export class ScheduleReporter {
  private readonly api: Api;
  private reported: Schedule | null = null;

  constructor(api: Api) {
    this.api = api;
  }

  async report(schedule: Schedule): Promise<void> {
    if (this.reported && !isNews(schedule, this.reported)) return;
    // If no answer comes, there is no telling which report the server holds.
    this.forget();
    const { cursor, until } = schedule;
    await this.api({ method: 'PUT', url: '/schedule-report', data: { cursor, until } });
    this.reported = schedule;
  }

  forget(): void {
    this.reported = null;
  }
}
