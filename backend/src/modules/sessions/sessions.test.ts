import { DAY } from '@duckrow/domain/time/instants';
import {
  newcomer,
  refusedWith,
  secondDeviceOf,
  signInByCode,
  signInCodeFor,
  startWaitingSync,
} from '../../../../test/factories/accounts';
import { columnsHolding, storedTables } from '../../../../test/factories/stored-data';
import { addTask } from '../../../../test/factories/tasks';
import { bodyOf, callerWith, familyOfFour, familyOfTwo } from '../../../../test/server/people';
import { runSweeps } from '../../scheduled/schedule';

const SIGNED_OUT = refusedWith(401, 'signed-out');

describe('a session', () => {
  test('its token is not stored', async () => {
    const { server, person } = await newcomer();

    expect(columnsHolding(server, [person.token])).toEqual([]);
  });

  test('what is stored of it does not work as a token', async () => {
    const { server } = await newcomer();
    const [session] = storedTables(server).sessions;

    expect(await callerWith(server, session.id).get('/me')).toMatchObject(SIGNED_OUT);
  });

  test('it ends after a year unused', async () => {
    const { server, person } = await newcomer();

    await server.runFor(366 * DAY);

    expect(await person.get('/me')).toMatchObject(SIGNED_OUT);
  });

  test('using it starts the year again', async () => {
    const { server, person } = await newcomer();
    await server.runFor(364 * DAY);
    await person.get('/me');

    await server.runFor(364 * DAY);

    expect((await person.get('/me')).status).toBe(200);
  });

  test('once ended it is swept away with its push token', async () => {
    const { server } = await newcomer();
    await server.runFor(366 * DAY);

    await runSweeps(server.runtime);

    expect(storedTables(server)).toMatchObject({ sessions: [], pushAddresses: [] });
  });
});

describe('signing out', () => {
  test('the token stops working', async () => {
    const { person } = await newcomer();

    await person.post('/auth/logout');

    expect(await person.get('/me')).toMatchObject(SIGNED_OUT);
  });

  test('the account’s other device stays signed in', async () => {
    const { person } = await newcomer();
    const tablet = await secondDeviceOf(person);

    await bodyOf(person.post('/auth/logout'));

    expect((await tablet.get('/me')).status).toBe(200);
  });
});

describe('a parent signing out a child’s devices', () => {
  const signOutDevices = (parent, member) => parent.post(`/members/${member.id}/sign-out`);

  test('each of them is signed out, and nobody else’s', async () => {
    const { parent, child, sibling } = await familyOfFour();
    const tablet = await secondDeviceOf(child);

    await signOutDevices(parent, child);

    const responses = await Promise.all([child, tablet, sibling, parent].map((device) => device.get('/me')));
    expect(responses.map(({ status }) => status)).toEqual([401, 401, 200, 200]);
  });

  test('an open app hears at once', async () => {
    const { parent, child } = await familyOfTwo();
    const { answer } = await startWaitingSync(child);

    await signOutDevices(parent, child);

    expect(await answer).toMatchObject(SIGNED_OUT);
  });

  test('they get no more pushes', async () => {
    const { parent, child } = await familyOfTwo();
    await signOutDevices(parent, child);

    await bodyOf(addTask(parent, child));

    expect(await child.pushes()).toEqual([]);
  });

  test('the child’s open sign-in code is cancelled', async () => {
    const { server, parent, child } = await familyOfTwo();
    const code = await signInCodeFor(parent, child);

    await signOutDevices(parent, child);

    expect((await signInByCode(server, code)).status).toBe(404);
  });

  test('it cannot be done to another parent', async () => {
    const { parent, otherParent } = await familyOfFour();

    expect((await signOutDevices(parent, otherParent)).status).toBe(403);
  });
});
