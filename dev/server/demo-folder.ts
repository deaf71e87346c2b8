import { once } from 'node:events';
import { renameSync, rmSync } from 'node:fs';
import { createApp } from '@duckrow/backend/app';
import { openDataFolder } from '@duckrow/backend/config/data-folder';
import { createLogger } from '@duckrow/backend/config/logger';
import { readSettings } from '@duckrow/backend/config/settings';
import { listen } from '@duckrow/backend/listen';
import { createRuntime } from '@duckrow/backend/runtime';
import { runDueWork } from '@duckrow/backend/scheduled/schedule';
import { systemClock, type Instant } from '@duckrow/domain/time/instants';
import { z } from 'zod';
import { seedDemoFamily } from '../demo/seed';
import { RecordingPushSender } from './recording-push-sender';

/** Makes a data folder that holds the demo family. It gets its name last, so a run that is cut short starts afresh. */
export async function createDemoFolder(folder: string): Promise<void> {
  const unfinished = `${folder}-unfinished`;
  rmSync(unfinished, { recursive: true, force: true });

  let currentTime = systemClock.now();
  const clock = { now: () => currentTime };
  const settings = readSettings({ PORT: '0' });
  const runtime = createRuntime({
    ...openDataFolder(unfinished),
    pushSender: new RecordingPushSender(),
    logger: createLogger('error'),
    clock,
    settings,
  });
  function runUntil(instant: Instant): Promise<void> {
    currentTime = instant;
    return runDueWork(runtime);
  }

  const listener = await listen(createApp(runtime), settings);
  const { port } = z.object({ port: z.number() }).parse(listener.address());
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  await seedDemoFamily({ url: `http://${settings.HOST}:${port}`, now: clock.now, runUntil }, timeZone);

  await once(listener.close(), 'close');
  runtime.db.$client.close();
  renameSync(unfinished, folder);
}
