import { cpSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { openDataFolder } from '@duckrow/backend/config/data-folder';
import { reconnect } from '../factories/queued-writes';
import { scratchFolder } from '../operations/scratch-folder';
import { makePhone } from '../phone/fake-phone';
import { memoryStorage } from '../phone/memory-disk';
import { callerWith } from '../server/people';
import { startServer } from '../server/test-server';

const FIXTURES = path.join(__dirname, '../fixtures');

const byId = (lists) => Object.fromEntries(lists.flat().map((record) => [record.id, record]));

describe.each(readdirSync(FIXTURES))('what release %s stored', (release) => {
  const read = (name) => JSON.parse(readFileSync(path.join(FIXTURES, release, name), 'utf8'));
  const { token, rows, files } = read('phone.json');
  const { now, served, shown } = read('expected.json');

  function openServer() {
    const folder = scratchFolder();
    cpSync(path.join(FIXTURES, release, 'server'), folder, { recursive: true });
    return startServer({ now, ...openDataFolder(folder) });
  }

  async function openPhoneOffline() {
    const phone = makePhone(await openServer(), { storage: memoryStorage(rows) });
    await phone.services.tokenStorage.write(token);
    for (const [name, bytes] of Object.entries(files))
      phone.services.files.kept.set(name, Buffer.from(bytes, 'base64'));
    phone.network.isOffline = true;
    await phone.client.open();
    return phone;
  }

  test('the server has every record', async () => {
    const { records } = await callerWith(await openServer(), token).sync();

    expect(byId(Object.values(records))).toMatchObject(byId(Object.values(served)));
  });

  test('the server has every photo and clip', async () => {
    const parent = callerWith(await openServer(), token);
    const paths = Object.values(served)
      .flat()
      .flatMap((record) => record.photoPath ?? record.coverPath ?? record.audioPath ?? []);

    const answers = await Promise.all(paths.map((mediaPath) => parent.get(`/media/${mediaPath}`)));

    expect(new Set(answers.map((answer) => answer.status))).toEqual(new Set([200]));
  });

  test('the phone shows its cache and its queued writes without a connection', async () => {
    const phone = await openPhoneOffline();

    expect(byId(Object.keys(shown).map(phone.shown))).toMatchObject(byId(Object.values(shown)));
  });

  test('the server takes every write in the phone’s outbox', async () => {
    const phone = await openPhoneOffline();

    await reconnect(phone);

    expect(phone.state().outbox).toEqual([]);
    expect(phone.shown('tasks')).toContainEqual(
      expect.objectContaining({ title: 'Queued and edited', status: 'submitted' }),
    );
  });
});
