import { systemClock } from '@duckrow/domain/time/instants';
import { createApp } from './app';
import { openDataFolder } from './config/data-folder';
import { createLogger } from './config/logger';
import { readPushCredentials } from './config/push-credentials';
import { readSettings } from './config/settings';
import { exitWithReason } from './exit';
import { listen } from './listen';
import { createPushSender } from './modules/push/push.gateways';
import { createRuntime } from './runtime';
import { startSchedule } from './scheduled/schedule';
import { drain, stopSignal } from './shutdown';

async function serveUntilStopped(): Promise<void> {
  const stopped = stopSignal();
  const settings = readSettings(process.env);
  const logger = createLogger(settings.LOG_LEVEL);
  const runtime = createRuntime({
    pushSender: createPushSender(readPushCredentials(process.env), logger),
    ...openDataFolder(settings.DATA_DIR),
    clock: systemClock,
    logger,
    settings,
  });

  const server = await listen(createApp(runtime), settings);
  const stopSchedule = startSchedule(runtime);
  logger.info({ address: server.address() }, 'Listening');

  logger.info({ signal: await stopped }, 'Stopping');
  stopSchedule();
  await drain(server, runtime);
  runtime.db.$client.close();
  // Connections to the push gateways would keep the process alive.
  process.exit(0);
}

serveUntilStopped().catch((error: unknown) => exitWithReason('The server cannot run.', error));
