import { randomUUID } from 'node:crypto';
import { pino } from 'pino';
import { addTask } from '../factories/tasks';
import { familyOfTwo } from '../server/people';
import { makePhoto } from '../server/photos';

const quietFamily = () => familyOfTwo({ logger: pino({ level: 'silent' }) });

/** Stops the database from growing, and adds tasks until one does not fit. */
async function familyWithFullDatabase() {
  const family = await quietFamily();
  const sqlite = family.server.runtime.db.$client;
  sqlite.pragma('max_page_count = 1');
  const makeRoom = () => sqlite.pragma('max_page_count = 100000');
  for (;;) {
    const id = randomUUID();
    const response = await addTask(family.parent, family.child, { id });
    if (response.status !== 201) return { ...family, id, response, makeRoom };
    // The child stays under six tasks, while the change log goes on growing.
    sqlite.prepare('DELETE FROM tasks').run();
  }
}

/** The next photo fits on the disk, and its thumbnail does not. */
async function familyWithFullMediaFolder() {
  const family = await quietFamily();
  const { mediaFolder } = family.server.runtime;
  jest.spyOn(mediaFolder, 'save').mockImplementationOnce(async (familyId, [photo]) => {
    await mediaFolder.save(familyId, [photo]);
    throw Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
  });
  return { ...family, response: await family.child.upload(await makePhoto()) };
}

const DISK_FULL = { status: 507, body: { error: { code: 'disk-full' } } };

describe('when the database cannot grow', () => {
  test('a write answers 507', async () => {
    const { response } = await familyWithFullDatabase();

    expect(response).toMatchObject(DISK_FULL);
  });

  test('reads go on, and show nothing of the refused write', async () => {
    const { child } = await familyWithFullDatabase();

    expect(await child.list('/tasks')).toEqual([]);
  });

  test('the same write goes through once there is room', async () => {
    const { parent, child, id, makeRoom } = await familyWithFullDatabase();
    makeRoom();

    const response = await addTask(parent, child, { id });

    expect(response.status).toBe(201);
  });
});

describe('when the media folder is full', () => {
  test('an upload answers 507', async () => {
    const { response } = await familyWithFullMediaFolder();

    expect(response).toMatchObject(DISK_FULL);
  });

  test('no part of the upload stays on the disk', async () => {
    const { server } = await familyWithFullMediaFolder();

    expect(server.storedFiles()).toEqual([]);
  });

  test('uploads go through once there is room', async () => {
    const { child } = await familyWithFullMediaFolder();

    const response = await child.upload(await makePhoto());

    expect(response.status).toBe(201);
  });
});
