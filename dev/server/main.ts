import { existsSync } from 'node:fs';
import path from 'node:path';
import { createApp } from '@duckrow/backend/app';
import { openDataFolder } from '@duckrow/backend/config/data-folder';
import { createLogger } from '@duckrow/backend/config/logger';
import { readSettings } from '@duckrow/backend/config/settings';
import { exitWithReason } from '@duckrow/backend/exit';
import { listen } from '@duckrow/backend/listen';
import { createRuntime } from '@duckrow/backend/runtime';
import { startSchedule } from '@duckrow/backend/scheduled/schedule';
import { systemClock } from '@duckrow/domain/time/instants';
import { DEMO_LOGINS } from '../demo/household';
import { createDemoFolder } from './demo-folder';
import { withPreviewRoutes } from './preview-routes';
import { RecordingPushSender } from './recording-push-sender';

const DATA_FOLDER = path.join(__dirname, '../.data/server');

function printWelcome(): void {
  const phones = Object.entries(DEMO_LOGINS).map(
    ([name, { email, password }]) =>
      `  http://localhost:${process.env.PREVIEW_PORT}/?phone=${name}   ${email}   ${password}`,
  );
  console.log(
    [
      'Duckrow is running. Each address is a separate phone, with the login beside it:',
      ...phones,
      'Ava has no e-mail: Mum or Dad shows her sign-in code under Family.',
      'To start afresh, stop this and delete dev/.data.',
    ].join('\n'),
  );
}

async function serve(): Promise<void> {
  const settings = readSettings({ LOG_LEVEL: 'warn', ...process.env });
  if (!existsSync(DATA_FOLDER)) {
    console.log('Making the demo family…');
    await createDemoFolder(DATA_FOLDER);
  }

  const pushSender = new RecordingPushSender();
  const runtime = createRuntime({
    ...openDataFolder(DATA_FOLDER),
    clock: systemClock,
    logger: createLogger(settings.LOG_LEVEL),
    pushSender,
    settings,
  });
  await listen(withPreviewRoutes(createApp(runtime), pushSender), settings);
  startSchedule(runtime);
  printWelcome();
}

serve().catch((error: unknown) => exitWithReason('The development server cannot run.', error));
