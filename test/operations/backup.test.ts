import fs from 'node:fs';
import path from 'node:path';
import { backUp } from '@duckrow/backend/backup';
import { openDataFolder } from '@duckrow/backend/config/data-folder';
import { transact } from '@duckrow/backend/context';
import { forgetMemberInTasks } from '@duckrow/backend/modules/tasks/tasks.service';
import { addTask, childWithTask, childWithWaitingPhoto } from '../factories/tasks';
import { bodyOf, familyOfTwo } from '../server/people';
import { scratchFolder } from './scratch-folder';
import { buildForTheseTests, comeBackTo, familyOnServerProcess, runBackup } from './server-process';

buildForTheseTests();
afterEach(() => jest.restoreAllMocks());

async function backupOf(server) {
  const folder = path.join(scratchFolder(), 'backup');
  expect(await runBackup(server.dataFolder, folder)).toMatchObject({ exitCode: 0 });
  return folder;
}

/** Served in this process, so that a test can step in while the backup copies. */
async function waitingPhotoOnDisk() {
  const dataFolder = scratchFolder();
  return { dataFolder, ...(await childWithWaitingPhoto(() => familyOfTwo(openDataFolder(dataFolder)))) };
}

test('a backup made while serving restores the records and their photos', async () => {
  const { server, parent, submission } = await childWithWaitingPhoto(familyOnServerProcess);
  const photo = `/media/${submission.photoPath}`;

  const restored = await comeBackTo(await backupOf(server), parent);

  expect((await restored.sync()).records).toEqual((await parent.sync()).records);
  expect(await bodyOf(restored.get(photo))).toEqual(await bodyOf(parent.get(photo)));
  await restored.get(`${photo}?size=thumb`).expect(200);
});

test('after a restore a phone with an old cursor gets a fresh copy', async () => {
  const { server, parent, child, task } = await childWithTask(familyOnServerProcess);
  await parent.sync();
  const backup = await backupOf(server);
  await bodyOf(addTask(parent, child, { title: 'Made after the backup' }));
  const { cursor } = await parent.sync();
  const restored = await comeBackTo(backup, parent);
  // The restored feed reaches the cursor's position again, by a different change.
  const newTask = await bodyOf(addTask(restored, child, { title: 'Made after the restore' }));

  const feed = await restored.sync(cursor);

  expect(feed).toMatchObject({ fresh: true, records: { tasks: [task, newTask] } });
});

test('a photo that is deleted while the backup runs is not named by it', async () => {
  const { dataFolder, server, parent, child } = await waitingPhotoOnDisk();
  const { copyFileSync } = fs;
  jest.spyOn(fs, 'copyFileSync').mockImplementationOnce((source, target) => {
    transact(server.runtime, (context) =>
      forgetMemberInTasks({ ...context, family: parent.family }, child.id),
    );
    copyFileSync(source, target);
  });
  const backup = scratchFolder();

  backUp(dataFolder, backup);

  const restored = await comeBackTo(backup, parent);
  expect((await restored.sync()).records.submissions).toEqual([]);
});

test('a backup that fails part way holds no database', async () => {
  const { dataFolder } = await waitingPhotoOnDisk();
  jest.spyOn(fs, 'copyFileSync').mockImplementationOnce(() => {
    throw new Error('no space left on device');
  });
  const backup = scratchFolder();

  expect(() => backUp(dataFolder, backup)).toThrow('no space left');
  expect(fs.readdirSync(backup)).not.toContain('duckrow.db');
});

test('a photo that the server has lost is reported, and the rest is backed up', async () => {
  const { server, submission, familyFolder } = await childWithWaitingPhoto(familyOnServerProcess);
  fs.rmSync(path.join(familyFolder, submission.photoPath));
  const backup = scratchFolder();

  const result = await runBackup(server.dataFolder, backup);

  expect(result).toEqual({ exitCode: 2, output: expect.stringContaining(submission.photoPath) });
  expect(fs.readdirSync(backup)).toContain('duckrow.db');
});

test('a stopped server can be backed up too', async () => {
  const { server, parent, task } = await childWithTask(familyOnServerProcess);
  await server.stop('SIGKILL');

  const restored = await comeBackTo(await backupOf(server), parent);

  expect(await restored.list('/tasks')).toEqual([task]);
});

test('a backup never overwrites another', async () => {
  const { server } = await familyOnServerProcess();

  const result = await runBackup(server.dataFolder, await backupOf(server));

  expect(result).toEqual({ exitCode: 1, output: expect.stringContaining('is not empty') });
});

test('a wrong data folder fails, rather than making an empty backup', async () => {
  const result = await runBackup(scratchFolder(), scratchFolder());

  expect(result).toEqual({ exitCode: 1, output: expect.stringContaining('Check DATA_DIR') });
});

test('with no folder the command says how to call it', async () => {
  const { output } = await runBackup(scratchFolder());

  expect(output).toContain('npm run backup -- <folder>');
});
