import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { CHILDS_WORDS, fullFamily, OTHER_PARENTS_NAME } from '../../../../test/factories/full-family';
import { columnsHolding, storedTables } from '../../../../test/factories/stored-data';
import { scratchFolder } from '../../../../test/operations/scratch-folder';
import { bodyOf } from '../../../../test/server/people';
import { DATABASE_FILE, openDataFolder } from '../../config/data-folder';

// The change log keeps ids, and nothing else, so that phones hear of the removals.
const CHANGE_LOG = ['changes.id', 'changes.seenBy'];

const tablesWithRows = (server) =>
  Object.entries(storedTables(server)).flatMap(([name, rows]) => (rows.length > 0 ? [name] : []));

const accountDetailsOf = (person) => [person.email, person.pushToken, person.member.authUserId];

/** The names of the photos and clips that occur anywhere in a value. A thumbnail counts as its photo. */
const mediaNamedIn = (value) => new Set(JSON.stringify(value).match(/[0-9a-f-]{36}\.(jpg|m4a)/g));

/** What a phone holds after following these answers of the change feed. */
function recordsAfter(...feeds) {
  const held = {};
  for (const { records, removed } of feeds) {
    for (const record of Object.values(records).flat()) held[record.id] = record;
    for (const id of Object.values(removed).flat()) delete held[id];
  }
  return held;
}

test('the full family has rows in every table, so that a new table cannot escape these tests', async () => {
  const { server } = await fullFamily();

  expect(tablesWithRows(server)).toEqual(Object.keys(storedTables(server)));
});

describe.each([
  ['a child deletes their data', 'child', CHILDS_WORDS, ({ child }) => child.delete('/me')],
  [
    'a parent removes a child',
    'child',
    CHILDS_WORDS,
    ({ parent, child }) => parent.delete(`/members/${child.id}`),
  ],
  [
    'one of two parents leaves',
    'otherParent',
    OTHER_PARENTS_NAME,
    ({ otherParent }) => otherParent.delete('/me'),
  ],
])('when %s', (_event, who, theirWords, deleteThem) => {
  test('no column holds their words or anything of their account', async () => {
    const family = await fullFamily();

    await bodyOf(deleteThem(family));

    expect(columnsHolding(family.server, [theirWords, ...accountDetailsOf(family[who])])).toEqual([]);
  });

  test('only the change log holds their id', async () => {
    const family = await fullFamily();

    await bodyOf(deleteThem(family));

    const columns = columnsHolding(family.server, [family[who].id]);
    expect(columns.filter((column) => !CHANGE_LOG.includes(column))).toEqual([]);
  });

  test('the files on disk are exactly those of the records that stay', async () => {
    const family = await fullFamily();
    await family[who].uploadPhoto();

    await bodyOf(deleteThem(family));

    expect(mediaNamedIn(family.server.storedFiles())).toEqual(mediaNamedIn(await family.parent.sync()));
  });

  test.each(['parent', 'sibling'])('the %s’s phone hears of every change', async (viewer) => {
    const family = await fullFamily();
    const before = await family[viewer].sync();

    await bodyOf(deleteThem(family));

    const changes = await family[viewer].sync(before.cursor);
    expect(recordsAfter(before, changes)).toEqual(recordsAfter(await family[viewer].sync()));
  });
});

test('all that a leaving parent made for the family stays', async () => {
  const { parent, otherParent } = await fullFamily();
  const { cursor } = await parent.sync();

  await otherParent.delete('/me');

  expect((await parent.sync(cursor)).removed).toEqual({ members: [otherParent.id] });
});

test('a child can still play a voice clip by a parent who has left', async () => {
  const { otherParent, child } = await fullFamily();

  await bodyOf(otherParent.delete('/me'));

  const [reminder] = await child.list('/reminders');
  expect((await child.get(`/media/${reminder.audioPath}`)).status).toBe(200);
});

test('a deleted child’s words cannot be read out of the database’s files', async () => {
  const folder = scratchFolder();
  const { child } = await fullFamily(openDataFolder(folder));

  await child.delete('/me');

  const files = [DATABASE_FILE, `${DATABASE_FILE}-wal`];
  expect(files.filter((file) => readFileSync(path.join(folder, file)).includes(CHILDS_WORDS))).toEqual([]);
});

describe('when the last parent leaves', () => {
  async function abandonedServer() {
    const { server, parent, otherParent } = await fullFamily();
    await bodyOf(parent.delete('/me'));
    await bodyOf(otherParent.delete('/me'));
    return server;
  }

  test('only the row that names the database is left', async () => {
    expect(tablesWithRows(await abandonedServer())).toEqual(['feedEpoch']);
  });

  test('the family’s media folder goes', async () => {
    const server = await abandonedServer();

    expect(readdirSync(server.runtime.mediaFolder.root)).toEqual([]);
  });
});
