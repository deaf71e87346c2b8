import type { Job, JobWeek } from '@duckrow/domain/jobs/jobs';
import { weekAt } from '@duckrow/domain/jobs/mondays';
import { weeksOpenForProof } from '@duckrow/domain/jobs/progress';
import { comingTurns, findWeek, type Rota } from '@duckrow/domain/jobs/rota';
import type { Instant } from '@duckrow/domain/time/instants';

/** Next week once its warning has rung, else this week, else one left from last week, else the viewer's next turn. */
export function weekThatMatters(rota: Rota, job: Job, now: Instant): JobWeek | undefined {
  const thisWeek = weekAt(now, rota.zone);
  const open = weeksOpenForProof(rota, now).filter((week) => week.jobId === job.id);
  return (
    open.find((week) => week.weekOf > thisWeek) ??
    findWeek(rota, job, thisWeek) ??
    open[0] ??
    comingTurns(rota, job, thisWeek)[0]
  );
}
