import { execFile } from 'node:child_process';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { systemClock } from '@duckrow/domain/time/instants';
import { signInByCode } from '../../../test/factories/accounts';
import { scratchFolder } from '../../../test/operations/scratch-folder';
import { bodyOf, familyOfTwo } from '../../../test/server/people';
import { openDataFolder } from '../config/data-folder';

function runCommand(folder, ...words) {
  const command = ['--import', 'tsx', path.join(__dirname, 'sign-in-code.ts'), ...words];
  return promisify(execFile)(process.execPath, command, { env: { ...process.env, DATA_DIR: folder } });
}

const failureSaying = (text) => ({ code: 1, stderr: expect.stringContaining(text) });

test('the printed code lets a parent into the running server to choose a new password', async () => {
  const folder = scratchFolder();
  const { server, parent } = await familyOfTwo({ ...openDataFolder(folder), clock: systemClock });

  const { stdout } = await runCommand(folder, parent.email.toUpperCase());

  const [, code] = /: (\w{8})$/m.exec(stdout);
  expect((await bodyOf(signInByCode(server, code))).mayResetPassword).toBe(true);
});

test('an address without an account is named', async () => {
  const folder = scratchFolder();
  openDataFolder(folder);

  await expect(runCommand(folder, 'sam@example.com')).rejects.toMatchObject(
    failureSaying('No account has the address sam@example.com'),
  );
});

test('a folder without a database is reported and left empty', async () => {
  const folder = scratchFolder();

  await expect(runCommand(folder, 'sam@example.com')).rejects.toMatchObject(failureSaying('Check DATA_DIR'));
  expect(readdirSync(folder)).toEqual([]);
});

test('without an address it says how it is used', async () => {
  await expect(runCommand(scratchFolder())).rejects.toMatchObject(failureSaying('npm run sign-in-code --'));
});
