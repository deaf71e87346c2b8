import { existsSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { childWithWaitingPhoto } from '../factories/tasks';
import { callerWith } from '../server/people';
import { pushEnvironment } from '../server/push-credentials';
import { scratchFolder } from './scratch-folder';
import {
  buildForTheseTests,
  familyOnServerProcess,
  launchServer,
  startServerProcess,
} from './server-process';

buildForTheseTests();

test('the server starts on a data folder that does not exist yet', async () => {
  const server = await startServerProcess({ DATA_DIR: path.join(scratchFolder(), 'new', 'data') });

  const response = await callerWith(server).get('/health');

  expect(response.status).toBe(204);
});

test('without credentials the server says once that push is off', async () => {
  const { server } = await childWithWaitingPhoto(familyOnServerProcess);

  const { output } = await server.stop('SIGTERM');

  expect(output.match(/Push to \w+ is off/g)).toEqual(['Push to iPhones is off', 'Push to Android is off']);
});

// Nobody signs up here, so the server has no push to send and opens no connection.
test('with credentials for both gateways the server starts with push on', async () => {
  const server = await startServerProcess(pushEnvironment());

  expect(server.output()).not.toContain('is off');
});

test.each([
  ['PORT', { PORT: 'eighty' }],
  ['LOG_LEVEL', { LOG_LEVEL: 'loud' }],
  ['APNS_TEAM_ID', { APNS_KEY_ID: 'KEY1234567' }],
])('a wrong or missing %s is named, with no stack trace', async (name, environment) => {
  const { exitCode, output } = await launchServer(environment).ended;

  expect(exitCode).toBe(1);
  expect(output).toContain(name);
  expect(output).not.toContain('.mjs');
});

test('a data folder that cannot be made is named', async () => {
  const file = path.join(scratchFolder(), 'a-file');
  writeFileSync(file, '');

  const { output } = await launchServer({ DATA_DIR: file }).ended;

  expect(output).toContain(`not a directory, mkdir '${file}`);
});

test('a port that is in use is named', async () => {
  const { port } = await startServerProcess();

  const { exitCode, output } = await launchServer({ PORT: port }).ended;

  expect(exitCode).toBe(1);
  expect(output).toContain(`Port ${port} on 127.0.0.1 is in use`);
});

test('photos whose database is missing are refused, not swept', async () => {
  const { server, submission, familyFolder } = await childWithWaitingPhoto(familyOnServerProcess);
  await server.stop('SIGTERM');
  rmSync(path.join(server.dataFolder, 'duckrow.db'));

  const { output } = await launchServer({ DATA_DIR: server.dataFolder }).ended;

  expect(output).toContain('holds photos but no duckrow.db');
  expect(existsSync(path.join(familyFolder, submission.photoPath))).toBe(true);
});
