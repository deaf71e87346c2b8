import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export const FRONTEND = join(__dirname, '..', '..');
export const NODE_MODULES = join(FRONTEND, '..', 'node_modules');

// Metro's cache keeps the made-up address below inside compiled code, so a real build must not share it.
const OWN_CACHE = join(tmpdir(), 'duckrow-phone-cache');

const ENVIRONMENT = {
  ...process.env,
  CI: '1',
  EXPO_NO_DOTENV: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_PUBLIC_API_URL: 'https://duckrow.example',
  TMPDIR: OWN_CACHE,
  TEMP: OWN_CACHE,
};

/** Runs one of Expo's command-line tools in a project's folder, and returns what it printed. */
export function runExpo(tool: 'cli' | 'autolinking', args: string[], cwd: string): string {
  mkdirSync(OWN_CACHE, { recursive: true });
  const script = join(NODE_MODULES, 'expo', 'bin', tool);
  return execFileSync(process.execPath, [script, ...args], {
    cwd,
    env: ENVIRONMENT,
    encoding: 'utf8',
    stdio: 'pipe',
  });
}
