import { isPausedOn } from '@duckrow/domain/jobs/plan';
import type { PlainDate } from '@duckrow/domain/time/dates';
import { useRecord } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useTime';

/** The day on which a job that is paused today comes back. Null for any other job. */
export function useDayBack(jobId: string): PlainDate | null {
  const job = useRecord('jobs', jobId);
  const today = useToday();
  return job && isPausedOn(job, today) ? job.pausedUntil : null;
}
