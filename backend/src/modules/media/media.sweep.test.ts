import { randomUUID } from 'node:crypto';
import { readdirSync, utimesSync } from 'node:fs';
import path from 'node:path';
import { HOUR } from '@duckrow/domain/time/instants';
import { childWithWaitingPhoto } from '../../../../test/factories/tasks';
import { familyOfTwo } from '../../../../test/server/people';
import { runSweeps } from '../../scheduled/schedule';

/** Files carry the disk's own time, so they are aged along with the server's clock. */
async function sweepAfter(server, elapsed) {
  const { root } = server.runtime.mediaFolder;
  const writtenAt = new Date(Date.now() - elapsed);
  for (const name of readdirSync(root, { recursive: true }))
    utimesSync(path.join(root, name), writtenAt, writtenAt);
  await server.runFor(elapsed);
  await runSweeps(server.runtime);
}

function leaveFile(server, folder) {
  return server.runtime.mediaFolder.save(folder, [{ name: 'left.jpg', bytes: Buffer.from('half a photo') }]);
}

test('an upload that was never attached goes after a day', async () => {
  const { server, child } = await familyOfTwo();
  await child.uploadPhoto();

  await sweepAfter(server, 25 * HOUR);

  expect(server.storedFiles()).toEqual([]);
});

test('an upload has a day to be attached', async () => {
  const { server, child } = await familyOfTwo();
  const photoPath = await child.uploadPhoto();

  await sweepAfter(server, 23 * HOUR);

  expect((await child.get(`/media/${photoPath}`)).status).toBe(200);
});

test('an attached photo and its thumbnail stay', async () => {
  const { server, submission } = await childWithWaitingPhoto();

  await sweepAfter(server, 25 * HOUR);

  expect(server.storedFiles().sort()).toEqual([submission.photoPath, `thumb-${submission.photoPath}`]);
});

test('a file that no row names goes', async () => {
  const { server, parent } = await familyOfTwo();
  await leaveFile(server, parent.family.id);

  await sweepAfter(server, HOUR);

  expect(server.storedFiles()).toEqual([]);
});

test('a file that is about to get its row stays', async () => {
  const { server, parent } = await familyOfTwo();
  await leaveFile(server, parent.family.id);

  await sweepAfter(server, 0);

  expect(server.storedFiles()).toEqual(['left.jpg']);
});

test('the folder of a family that has gone goes', async () => {
  const { server } = await familyOfTwo();
  await leaveFile(server, randomUUID());

  await sweepAfter(server, HOUR);

  expect(readdirSync(server.runtime.mediaFolder.root)).toEqual([]);
});

test('a folder that the server did not make is left alone', async () => {
  const { server } = await familyOfTwo();
  await leaveFile(server, 'lost+found');

  await sweepAfter(server, HOUR);

  expect(server.storedFiles()).toEqual(['left.jpg']);
});

test('a deletion stands when its file cannot be removed, and the sweep finishes it', async () => {
  const { server, parent, task } = await childWithWaitingPhoto();
  jest.spyOn(server.runtime.mediaFolder, 'remove').mockImplementationOnce(() => {
    throw new Error('resource busy');
  });
  await parent.delete(`/tasks/${task.id}`).expect(204);

  await sweepAfter(server, HOUR);

  expect(server.storedFiles()).toEqual([]);
});
