import { Cron } from 'croner';
import { transact } from '../context';
import { sweepStrayFiles, sweepUnattachedUploads } from '../modules/media/media.sweep';
import { sweepIdleSessions } from '../modules/sessions/sessions.service';
import type { Runtime } from '../runtime';
import { settleDueFamilies } from './settle';

const EVERY_SECOND = '* * * * * *';

/** What the schedule does each second, for a caller that moves the clock itself. */
export async function runDueWork(runtime: Runtime): Promise<void> {
  await settleDueFamilies(runtime);
  await runtime.pushDispatcher.sendDue();
}

export async function runSweeps(runtime: Runtime): Promise<void> {
  // Files go first: that needs no room on the disk, and may make some.
  await sweepStrayFiles(runtime);
  transact(runtime, sweepUnattachedUploads);
  transact(runtime, sweepIdleSessions);
}

/** Starts the work that needs no request, and returns how to stop it. */
export function startSchedule(runtime: Runtime): () => void {
  const oneAtATime = {
    protect: true,
    catch: (error: unknown) => runtime.logger.error({ err: error }, 'Scheduled work failed'),
  };
  const settling = new Cron(EVERY_SECOND, oneAtATime, () => settleDueFamilies(runtime));
  // These rounds may overlap, so that a slow gateway delays no other phone's retry.
  const pushing = new Cron(EVERY_SECOND, () => runtime.pushDispatcher.sendDue());
  const sweeping = new Cron('@daily', oneAtATime, () => runSweeps(runtime));

  // The last run may have ended in a crash.
  void sweeping.trigger();
  return () => [settling, pushing, sweeping].forEach((job) => job.stop());
}
