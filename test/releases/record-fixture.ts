// Keeps what this release stores, for every later one to open: npx tsx test/releases/record-fixture.ts
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { openDataFolder } from '@duckrow/backend/config/data-folder';
import { COLLECTION_NAMES } from '@duckrow/domain/records';
import { version } from '../../package.json';
import { cleanUp } from '../clean-up';
import { fullFamily } from '../factories/full-family';
import { phoneOf } from '../phone/fake-phone';
import { queueEveryWrite } from './every-write';

async function recordFixture(folder) {
  // Fails if the release has a fixture already.
  mkdirSync(folder);
  const stored = openDataFolder(path.join(folder, 'server'));
  const family = await fullFamily(stored);
  const phone = await phoneOf(family.parent);
  phone.network.isOffline = true;
  await queueEveryWrite(phone, family);

  const { storage, files, tokenStorage } = phone.services;
  const save = (name, value) => writeFileSync(path.join(folder, name), `${JSON.stringify(value)}\n`);
  save('phone.json', {
    token: await tokenStorage.read(),
    rows: Object.fromEntries(storage.rows),
    files: Object.fromEntries([...files.kept].map(([name, bytes]) => [name, bytes.toString('base64')])),
  });
  save('expected.json', {
    now: family.server.now(),
    served: (await family.parent.sync()).records,
    shown: Object.fromEntries(COLLECTION_NAMES.map((name) => [name, phone.shown(name)])),
  });

  await cleanUp();
  stored.db.$client.close();
}

recordFixture(path.join(__dirname, '../fixtures', version));
