import { ROUTERS } from '@duckrow/backend/modules/routers';
import { storedTables } from '../factories/stored-data';
import { ANYONE, FAMILY } from './callers';
import { prepareNeighbourhood } from './neighbourhood';
import { ROUTES, send, validRequest } from './routes';

const CHILDS_ALONE = [
  'task',
  'job',
  'waiting',
  'approved',
  'photo',
  'reminder',
  'timetableDay',
  'deadline',
  'achievement',
];

const openNeighbourhood = prepareNeighbourhood();

const sendValid = (route, home, caller) => send(route, caller, validRequest(route, home, caller));
const allThatIsStored = (server) => ({ ...storedTables(server), files: server.storedFiles() });
const idsOf = (family) => Object.values(family).flatMap((record) => record.id ?? []);

function secretsFrom(who, { home, nextDoor }) {
  const emails = FAMILY.filter((name) => name !== who).map((name) => home[name].email);
  const fromParent = [...emails, ...idsOf(nextDoor)];
  if (who === 'parent') return fromParent;
  if (who === 'child') return [...fromParent, home.family.inviteCode];
  if (who === 'sibling')
    return [...fromParent, home.family.inviteCode, ...CHILDS_ALONE.map((name) => home[name].id)];
  return [...emails, home.family.inviteCode, ...idsOf(home)];
}

test('the table has every route that the server has', () => {
  const served = Object.entries(ROUTERS).flatMap(([prefix, router]) =>
    router.stack.flatMap(({ route }) =>
      Object.keys(route.methods).map(
        (method) => `${method.toUpperCase()} ${prefix}${route.path.replace(/\/$/, '')}`,
      ),
    ),
  );

  expect(new Set(Object.keys(ROUTES).map((route) => route.replace(/ \(.*/, '')))).toEqual(new Set(served));
});

describe.each(Object.entries(ROUTES))('%s', (route, { allowed, refusedWith = 403 }) => {
  for (const who of allowed) {
    // Joining makes the newcomer one more child of the family.
    const afterwards = route === 'POST /families/join' ? 'sibling' : who;

    test(`serves the ${who}, within what is theirs`, async () => {
      const neighbourhood = await openNeighbourhood();
      const { home, callers } = neighbourhood;
      const bystander = FAMILY.includes(afterwards) ? callers.otherFamily : callers.parent;
      const before = await bystander.sync();

      const { status, text } = await sendValid(route, home, callers[who]);

      expect([200, 201, 204]).toContain(status);
      expect(secretsFrom(afterwards, neighbourhood).filter((secret) => text?.includes(secret))).toEqual([]);
      expect(await bystander.sync()).toEqual(before);
    });
  }

  const refused = ANYONE.filter((who) => !allowed.includes(who));
  if (refused.length === 0) return;

  test(`refuses the ${refused.join(', the ')}, and changes nothing`, async () => {
    const { server, home, callers } = await openNeighbourhood();
    const before = allThatIsStored(server);

    for (const who of refused) {
      const { status } = await sendValid(route, home, callers[who]);
      expect({ who, status }).toEqual({ who, status: who === 'stranger' ? 401 : refusedWith });
    }

    expect(allThatIsStored(server)).toEqual(before);
  });
});

test('a rightful request is refused when any one of its ids is another family’s', async () => {
  const { home, nextDoor, callers } = await openNeighbourhood();
  const before = await callers.otherFamily.sync();
  const outcomes = [];

  for (const [route, { allowed }] of Object.entries(ROUTES)) {
    for (const [name, theirs] of Object.entries(nextDoor).filter(([, record]) => record.id)) {
      const caller = callers[allowed[0]];
      const request = validRequest(route, { ...home, [name]: theirs }, caller);
      if (!JSON.stringify(request).includes(theirs.id)) continue;
      const { clientError, body } = await send(route, caller, request);
      outcomes.push({ route, name, isRefused: clientError || 'pointsRefusal' in body });
    }
  }

  expect(outcomes.length).toBeGreaterThan(50);
  expect(outcomes.filter(({ isRefused }) => !isRefused)).toEqual([]);
  expect(await callers.otherFamily.sync()).toEqual(before);
});
