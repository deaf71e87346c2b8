import { HOUR } from '@duckrow/domain/time/instants';
import {
  changePassword,
  deviceByCode,
  familyWithAddedChild,
  NEW_PASSWORD,
  newcomer,
  refusedWith,
  resetPassword,
  secondDeviceOf,
  signIn,
  signInByCode,
  signInCodeFor,
  startWaitingSync,
} from '../../../../test/factories/accounts';
import { bodyOf, familyOfTwo, PASSWORD } from '../../../../test/server/people';
import * as accounts from './accounts.service';

describe('changing a password', () => {
  test('the new password signs in', async () => {
    const { server, person } = await newcomer();

    await changePassword(person);

    expect((await signIn(server, person.email, NEW_PASSWORD)).status).toBe(200);
  });

  test('the old password no longer signs in', async () => {
    const { server, person } = await newcomer();

    await changePassword(person);

    expect((await signIn(server, person.email)).status).toBe(401);
  });

  test('a sign-in whose old password was being checked at that moment fails', async () => {
    const { server, person } = await newcomer();
    const judgeDuringChange = (check) => check().finally(() => changePassword(person));

    const attempt = accounts.signIn(
      server.runtime,
      { email: person.email, password: PASSWORD },
      judgeDuringChange,
    );

    await expect(attempt).rejects.toMatchObject({ code: 'wrong-credentials' });
  });

  test('this device stays signed in', async () => {
    const { person } = await newcomer();

    await bodyOf(changePassword(person));

    expect((await person.get('/me')).status).toBe(200);
  });

  test('another device is signed out at once', async () => {
    const { parent } = await familyOfTwo();
    const { answer } = await startWaitingSync(await secondDeviceOf(parent));

    await changePassword(parent);

    expect(await answer).toMatchObject(refusedWith(401, 'signed-out'));
  });

  test('an open sign-in code is cancelled', async () => {
    const { server, parent, child } = await familyOfTwo();
    const code = await signInCodeFor(parent, child);

    await changePassword(child);

    expect((await signInByCode(server, code)).status).toBe(404);
  });

  test('a wrong current password is refused without the 401 that signs a phone out', async () => {
    const { person } = await newcomer();

    const response = await changePassword(person, { currentPassword: 'a poor guess' });

    expect(response).toMatchObject(refusedWith(403, 'wrong-password'));
  });

  test('the current password cannot be left out', async () => {
    const { person } = await newcomer();

    expect(await resetPassword(person)).toMatchObject(refusedWith(403, 'wrong-password'));
  });

  test('a short new password is refused', async () => {
    const { person } = await newcomer();

    expect(await changePassword(person, { newPassword: 'short' })).toMatchObject(refusedWith(400, 'invalid'));
  });
});

describe('a new password after signing in by code', () => {
  test('it needs no old one', async () => {
    const { server, parent, child } = await familyOfTwo();

    await resetPassword(await deviceByCode(parent, child));

    expect((await signIn(server, child.email, NEW_PASSWORD)).status).toBe(200);
  });

  test('it is offered only once', async () => {
    const { parent, child } = await familyOfTwo();
    const device = await deviceByCode(parent, child);
    await bodyOf(resetPassword(device));

    expect((await resetPassword(device)).status).toBe(403);
  });

  test('the offer lapses after an hour', async () => {
    const { server, parent, child } = await familyOfTwo();
    const device = await deviceByCode(parent, child);

    await server.runFor(HOUR);

    expect((await resetPassword(device)).status).toBe(403);
  });

  test('the offer is not for the account’s other devices', async () => {
    const { parent, child } = await familyOfTwo();
    await deviceByCode(parent, child);

    expect((await resetPassword(child)).status).toBe(403);
  });

  test('a child without an e-mail address cannot have one', async () => {
    const { parent, addedChild } = await familyWithAddedChild();

    const response = await resetPassword(await deviceByCode(parent, addedChild));

    expect(response).toMatchObject(refusedWith(409, 'no-password'));
  });
});
