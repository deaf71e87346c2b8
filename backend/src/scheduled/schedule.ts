import { Cron } from 'croner';
import { transact } from '../context';
import { sweepUnattachedUploads } from '../modules/media/media.sweep';
import { sweepIdleSessions } from '../modules/sessions/sessions.service';
import type { Runtime } from '../runtime';
import { settleDueFamilies } from './settle';

export async function runDueWork(runtime: Runtime): Promise<void> {
  await settleDueFamilies(runtime);
  await runtime.pushDispatcher.sendDue();
}

export async function runSweeps(runtime: Runtime): Promise<void> {
  transact(runtime, sweepUnattachedUploads);
  transact(runtime, sweepIdleSessions);
}

/** Starts the work that needs no request, and returns how to stop it. */
export function startSchedule(runtime: Runtime): () => void {
  const options = {
    protect: true,
    catch: (error: unknown) => runtime.logger.error({ err: error }, 'Scheduled work failed'),
  };
  const jobs = [
    new Cron('* * * * * *', options, () => runDueWork(runtime)),
    new Cron('@hourly', options, () => runSweeps(runtime)),
  ];
  return () => jobs.forEach((job) => job.stop());
}
