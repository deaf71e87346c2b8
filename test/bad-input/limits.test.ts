import { prepareNeighbourhood } from '../access/neighbourhood';
import { ROUTES, send, validRequest } from '../access/routes';
import { addChild, familyOfTwenty, joinAsNewcomer } from '../factories/accounts';
import { newActivity } from '../factories/competitions';

const openNeighbourhood = prepareNeighbourhood();

const text = (length) => 'x'.repeat(length);
const number = (value) => value;
const listOf = (makeItem) => (length) => Array.from({ length }, (_, index) => makeItem(index + 1));
const createAndEdit = (path, ...limit) => [
  [`POST ${path}`, ...limit],
  [`PATCH ${path}/:id`, ...limit],
];

const TITLED = ['/tasks', '/jobs', '/reminders', '/deadlines', '/books', '/achievements', '/countdowns'];

const LIMITS = [
  ...TITLED.flatMap((path) => createAndEdit(path, 'title', 80, text)),
  ...createAndEdit('/families', 'name', 80, text),
  ...createAndEdit('/members', 'displayName', 30, text),
  ...createAndEdit('/tasks', 'reward', 60, text),
  ...createAndEdit('/tasks', 'doneMeans', 500, text),
  ...createAndEdit('/jobs', 'doneMeans', 500, text),
  ...createAndEdit('/jobs', 'warnHours', 72, number),
  ...createAndEdit('/achievements', 'description', 500, text),
  ...createAndEdit('/competitions', 'name', 80, text),
  ...createAndEdit('/competitions', 'target', 100_000, number),
  ...createAndEdit(
    '/competitions',
    'activities',
    50,
    listOf((index) => newActivity(`Activity ${index}`, 1)),
  ),
  ...createAndEdit(
    '/timetable-days',
    'items',
    50,
    listOf((index) => (index === 1 ? 'PE kit' : `Item ${index}`)),
  ),
  ...createAndEdit('/deadlines', 'offsetsMin', 10, listOf(number)),
  ['POST /submissions/:id/approve', 'comment', 500, text],
  ['POST /submissions/:id/decline', 'comment', 500, text],
  ['POST /auth/signup', 'password', 128, text],
];

/** Returns how the route's rightful caller sends its valid request with some fields replaced. */
async function senderOf(route) {
  const { home, callers } = await openNeighbourhood();
  const caller = callers[ROUTES[route].allowed[0]];
  const valid = validRequest(route, home, caller);
  return (fields) => send(route, caller, { ...valid, body: { ...valid.body, ...fields } });
}

const refusalNaming = (status, limit) => ({
  status,
  body: { error: { message: expect.stringMatching(new RegExp(`\\b${limit}\\b`)) } },
});

test.each(LIMITS)(
  '%s takes %s up to %i, and names that limit beyond it',
  async (route, field, limit, make) => {
    const sendWith = await senderOf(route);

    expect(await sendWith({ [field]: make(limit + 1) })).toMatchObject(refusalNaming(400, limit));
    expect((await sendWith({ [field]: make(limit) })).ok).toBe(true);
  },
);

test('a JSON body over 100 kB is refused with that limit', async () => {
  const sendWith = await senderOf('POST /tasks');

  expect(await sendWith({ padding: text(100 * 1024) })).toMatchObject(refusalNaming(413, '100 kB'));
});

test('a 21st member is refused with that limit, whether added or joining', async () => {
  const { server, parent } = await familyOfTwenty();

  expect(await addChild(parent)).toMatchObject(refusalNaming(409, 20));
  expect(await joinAsNewcomer(server, parent.family.inviteCode)).toMatchObject(refusalNaming(409, 20));
});

test('text is trimmed, and keeps any script and emoji whole', async () => {
  const sendWith = await senderOf('POST /tasks');
  const title = 'رتّب غرفتك · कमरा साफ़ करो · 整理房间 👨‍👩‍👧';

  expect((await sendWith({ title: `  ${title}\n` })).body.title).toBe(title);
});

test('an emoji counts as one character of a title', async () => {
  const sendWith = await senderOf('POST /tasks');

  expect((await sendWith({ title: '🦆'.repeat(80) })).status).toBe(201);
});

test.each(['٢٤', '२४', '２４'])('%s is taken as a number', async (typed) => {
  const sendWith = await senderOf('POST /jobs');

  expect((await sendWith({ warnHours: typed })).body.warnHours).toBe(24);
});
