import { writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';
import { createApp } from '@duckrow/backend/app';
import { openDatabase } from '@duckrow/backend/db/connection';
import { createRuntime } from '@duckrow/backend/runtime';
import { runSweeps } from '@duckrow/backend/scheduled/schedule';
import { afterThisTest } from '../clean-up';
import { scratchFolder } from '../operations/scratch-folder';
import { startServer } from '../server/test-server';

/** No power cut is simulated, so waiting for the disk would only slow the run. */
function openUnflushed(file) {
  const db = openDatabase(file);
  db.$client.pragma('synchronous = OFF');
  return db;
}

/** The real server on a copy of a database. A restart keeps its address and its files, and nothing else. */
export async function startRestartableServer(databaseBytes) {
  const file = path.join(scratchFolder(), 'duckrow.db');
  writeFileSync(file, databaseBytes);

  let app;
  const server = await startServer({
    db: openUnflushed(file),
    wrap(firstApp) {
      app = firstApp;
      // On a busy machine an idle connection could be closed under the next request, which no seed would replay.
      return createServer({ keepAliveTimeout: 0 }, (request, response) => app(request, response));
    },
  });
  const { runtime } = server;
  afterThisTest(() => runtime.db.$client.close());

  return Object.assign(server, {
    restarts: 0,
    async restart() {
      server.restarts += 1;
      runtime.db.$client.close();
      Object.assign(runtime, createRuntime({ ...runtime, db: openUnflushed(file) }));
      app = createApp(runtime);
      await runSweeps(runtime);
    },
  });
}
