import { systemClock } from '@duckrow/domain/time/instants';
import { pino } from 'pino';
import { createApp } from './app';
import { openDataFolder } from './config/data-folder';
import { readSettings } from './config/settings';
import { createRuntime } from './runtime';
import { startSchedule } from './scheduled/schedule';

const settings = readSettings(process.env);
const logger = pino({ level: settings.LOG_LEVEL });
const runtime = createRuntime({
  ...openDataFolder(settings.DATA_DIR),
  pushSender: { send: async () => 'refused' },
  clock: systemClock,
  logger,
  settings,
});

startSchedule(runtime);
createApp(runtime).listen(settings.PORT, settings.HOST, () =>
  logger.info({ port: settings.PORT }, 'Listening'),
);
