import { defineConfig } from '@playwright/test';
import which from 'which';
import { EXPO_ENVIRONMENT } from './dev/expo-environment';

const PORT = 8091;
const BROWSER_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const executablePath =
  process.env.CHROMIUM_PATH ?? BROWSER_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
if (!executablePath)
  throw new Error('The browser tests need Chromium on PATH, or its path in CHROMIUM_PATH.');

export default defineConfig({
  testDir: 'test/acceptance',
  testMatch: '*.spec.ts',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    // A page that was reloaded offline needs leave to reach the server on loopback again.
    permissions: ['microphone', 'local-network-access'],
    actionTimeout: 30_000,
    launchOptions: { executablePath, args: ['--use-fake-device-for-media-stream'] },
  },
  webServer: {
    command: `npx expo start --localhost --no-dev --port ${PORT}`,
    cwd: `${__dirname}/dev`,
    env: EXPO_ENVIRONMENT,
    port: PORT,
    reuseExistingServer: !process.env.CI,
  },
});
