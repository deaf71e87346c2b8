import { once } from 'node:events';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createApp } from '@duckrow/backend/app';
import { readSettings } from '@duckrow/backend/config/settings';
import { openDatabase } from '@duckrow/backend/db/connection';
import { MediaFolder } from '@duckrow/backend/modules/media/media.folder';
import { createRuntime } from '@duckrow/backend/runtime';
import { runDueWork } from '@duckrow/backend/scheduled/schedule';
import { addTime } from '@duckrow/domain/time/instants';
import { pino } from 'pino';
import { RecordingPushSender } from '../../dev/server/recording-push-sender';
import { afterThisTest } from '../clean-up';

/** A Thursday morning in London. */
export const TEST_START = '2027-01-07T09:00:00.000Z';

/**
 * The real routes on an in-memory database, with a clock that moves only when told. It stops after the test.
 * `wrap` puts something around the Express app, and any dependency can be replaced by name.
 */
export async function startServer({
  now = TEST_START,
  environment = {},
  wrap = (app, _runtime) => app,
  ...replaced
} = {}) {
  let currentTime = new Date(now).toISOString();
  const mediaRoot = mkdtempSync(path.join(tmpdir(), 'duckrow-test-'));
  const runtime = createRuntime({
    db: openDatabase(':memory:'),
    mediaFolder: new MediaFolder(mediaRoot),
    pushSender: new RecordingPushSender(),
    clock: { now: () => currentTime },
    logger: pino({ level: 'error' }),
    settings: readSettings(environment),
    ...replaced,
  });
  const listener = wrap(createApp(runtime), runtime).listen(0, '127.0.0.1');
  await once(listener, 'listening');

  afterThisTest(async () => {
    runtime.waitingSyncs.close();
    listener.close();
    listener.closeAllConnections();
    rmSync(mediaRoot, { recursive: true, force: true, maxRetries: 3 });
  });

  const server = {
    runtime,
    url: `http://127.0.0.1:${listener.address().port}`,
    now: () => runtime.clock.now(),

    /** Moves the clock as if the server had been down: no scheduled work runs. */
    jumpTo(instant) {
      currentTime = new Date(instant).toISOString();
    },

    /** Moves the clock and runs the scheduled work that is then due. */
    async runUntil(instant) {
      server.jumpTo(instant);
      await runDueWork(runtime);
    },

    runFor: (milliseconds) => server.runUntil(addTime(currentTime, milliseconds)),

    storedFiles: () =>
      readdirSync(runtime.mediaFolder.root, { recursive: true, withFileTypes: true })
        .filter((entry) => entry.isFile())
        .map((entry) => entry.name),
  };
  return server;
}
