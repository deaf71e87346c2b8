import path from 'node:path';
import Database from 'better-sqlite3';
import { addTask, childWithWaitingPhoto, decline } from '../factories/tasks';
import { bodyOf, callerWith, PASSWORD, profile } from '../server/people';
import { buildForTheseTests, familyOnServerProcess } from './server-process';

buildForTheseTests();

const talkativeServer = () => familyOnServerProcess({ LOG_LEVEL: 'debug' });
const logOf = async (server) => (await server.stop('SIGTERM')).output;

function secretsIn(log, { parent, child }) {
  const ofPeople = [parent, child].flatMap(({ token, pushToken, email }) => [token, pushToken, email]);
  const familyText = ['Parkers', 'Mia', 'Tidy', 'Ice cream', 'Socks'];
  return [...ofPeople, ...familyText, PASSWORD, parent.family.inviteCode].filter((text) =>
    log.includes(text),
  );
}

function damageDatabase(server, statement) {
  const sqlite = new Database(path.join(server.dataFolder, 'duckrow.db'));
  sqlite.exec(statement);
  sqlite.close();
}

test('a request is logged by method, path and status', async () => {
  const { server, parent } = await talkativeServer();

  await parent.get('/sync?since=a-cursor');

  expect(await logOf(server)).toContain('"method":"GET","path":"/sync","status":200}');
});

test('the approval loop logs no token, password, code or family text', async () => {
  const family = await childWithWaitingPhoto(talkativeServer);

  await bodyOf(decline(family.parent, family.submission, { comment: 'Socks too' }));

  expect(secretsIn(await logOf(family.server), family)).toEqual([]);
});

test('refused requests log none either', async () => {
  const family = await talkativeServer();
  const { server, parent, child } = family;
  const { inviteCode } = parent.family;
  const stranger = callerWith(server);

  await stranger.post('/auth/login', { email: parent.email, password: `${PASSWORD}!` }).expect(401);
  await stranger.post('/auth/login').type('json').send(`{"password": ${PASSWORD}}`).expect(400);
  await child.post('/families/join', { inviteCode, ...profile('Mia') }).expect(409);
  await stranger.get(`/join/${inviteCode}?token=${parent.token}`).expect(404);
  await addTask(child, child).expect(403);

  expect(secretsIn(await logOf(server), family)).toEqual([]);
});

test('a fault is logged without its message, which can quote family text', async () => {
  const family = await talkativeServer();
  damageDatabase(family.server, `UPDATE members SET mutedTopics = 'Socks'`);

  await family.parent.get('/tasks').expect(500);

  expect(secretsIn(await logOf(family.server), family)).toEqual([]);
});

test('a fault is logged with its kind and place', async () => {
  const { server, parent, child } = await talkativeServer();
  damageDatabase(server, 'DROP TABLE changes');

  await addTask(parent, child).expect(500);

  expect(await logOf(server)).toMatch(
    /"type":"SqliteError","code":"SQLITE_ERROR","frames":\[.*findEarlierCreate/,
  );
});
