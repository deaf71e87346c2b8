import { execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rmSync } from 'node:fs';
import path from 'node:path';
import { afterThisTest } from '../clean-up';
import { callerWith, foundFamily, joinAsChild } from '../server/people';
import { eventually } from './eventually';
import { scratchFolder } from './scratch-folder';

const BACKEND = path.join(__dirname, '../../backend');
// Inside the workspace, where the bundle finds its packages.
const BUILD = path.join(BACKEND, '.cache', `build-${randomUUID()}`);

/** Makes the production build that the tests of the calling file run. */
export function buildForTheseTests() {
  beforeAll(() => {
    const tsdown = require.resolve('tsdown/run');
    execFileSync(process.execPath, [tsdown, '--out-dir', BUILD], { cwd: BACKEND, stdio: 'pipe' });
  });
  afterAll(() => rmSync(BUILD, { recursive: true, force: true }));
}

/** The process gets no variable but those given, so a developer's own push credentials never reach it. */
function launch(script, environment, args = []) {
  const child = spawn(process.execPath, [path.join(BUILD, script), ...args], { env: environment });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const ended = once(child, 'close').then(([exitCode]) => ({ exitCode, output }));
  const stop = (signal) => {
    child.kill(signal);
    return ended;
  };
  afterThisTest(() => stop('SIGKILL'));
  return { output: () => output, ended, stop };
}

export function launchServer(environment = {}) {
  const dataFolder = environment.DATA_DIR ?? scratchFolder();
  const settings = { HOST: '127.0.0.1', PORT: '0', DATA_DIR: dataFolder, ...environment };
  return { ...launch('server.mjs', settings), dataFolder };
}

/** The production server as a process of its own, once it listens. */
export async function startServerProcess(environment = {}) {
  const server = launchServer(environment);
  await eventually(() => expect(server.output()).toContain('Listening'));
  const [, port] = /"port":(\d+)/.exec(server.output());
  return { ...server, port, url: `http://127.0.0.1:${port}`, now: () => new Date().toISOString() };
}

/** A new server process with Mum and Mia on it. */
export async function familyOnServerProcess(environment = {}) {
  const server = await startServerProcess(environment);
  const parent = await foundFamily(server);
  const familyFolder = path.join(server.dataFolder, 'media', parent.family.id);
  return { server, parent, child: await joinAsChild(parent), familyFolder };
}

/** Starts a server on a data folder, and returns the same person's phone talking to it. */
export async function comeBackTo(dataFolder, person) {
  return callerWith(await startServerProcess({ DATA_DIR: dataFolder }), person.token);
}

export function runBackup(dataFolder, ...args) {
  return launch('commands/backup.mjs', { DATA_DIR: dataFolder }, args).ended;
}
