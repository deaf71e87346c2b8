import { addReminder } from '../../../../test/factories/planner';
import {
  childsPhone,
  offline,
  queueProof,
  reconnect,
  signInAs,
  timesSent,
} from '../../../../test/factories/queued-writes';
import { childWithTask } from '../../../../test/factories/tasks';
import { failWritesTo } from '../../../../test/phone/memory-disk';
import { bodyOf, callerWith, familyOfFour } from '../../../../test/server/people';

const miasPhone = () => childsPhone(() => childWithTask(familyOfFour));
const storedKeys = (phone) => [...phone.services.storage.rows.keys()];

async function withPhotoWaiting() {
  const family = await offline(miasPhone());
  await queueProof(family.phone, family.task);
  await family.phone.client.catchUp();
  return family;
}

async function endSessionFromServer({ phone, parent, child }) {
  await bodyOf(parent.post(`/members/${child.id}/sign-out`));
  await reconnect(phone);
  await phone.client.session.finishSignOut();
}

describe('opening', () => {
  test('a stored session opens offline, with the cache and the outbox', async () => {
    const { phone, child, task } = await withPhotoWaiting();

    await phone.restart();

    expect(phone.state().session.memberId).toBe(child.id);
    expect(phone.shown('tasks')).toMatchObject([{ id: task.id, status: 'submitted' }]);
  });

  test('a keychain that cannot be read signs nobody out', async () => {
    const { phone } = await miasPhone();
    jest.spyOn(phone.services.tokenStorage, 'read').mockRejectedValueOnce(new Error('Locked'));
    await expect(phone.restart()).rejects.toThrow('Locked');

    await phone.client.open();

    expect(phone.shown('tasks')).toHaveLength(1);
  });

  test('the photo of an abandoned form is cleared away', async () => {
    const { phone } = await miasPhone();
    await phone.takePhoto();

    await phone.restart();

    expect(await phone.services.files.list()).toEqual([]);
  });

  test('a photo that cannot be cleared away does not keep the app from opening', async () => {
    const { phone } = await miasPhone();
    await phone.takePhoto();
    jest.spyOn(phone.services.files, 'remove').mockRejectedValue(new Error('Busy'));

    await phone.restart();

    expect(phone.shown('tasks')).toHaveLength(1);
  });
});

describe('signing out', () => {
  test('clears the phone, also offline', async () => {
    const { phone } = await withPhotoWaiting();
    await phone.client.note({ celebratedApprovalIds: ['one'] });

    await phone.client.session.signOut();

    expect(phone.state()).toMatchObject({ session: null, outbox: [], strandedWrites: [] });
    expect([phone.shown('tasks'), storedKeys(phone), await phone.services.files.list()]).toEqual([
      [],
      [],
      [],
    ]);
  });

  test('cancels the scheduled notifications', async () => {
    const { phone, parent, child } = await miasPhone();
    await bodyOf(addReminder(parent, child));
    await phone.client.catchUp();
    expect(await phone.services.notifications.listScheduled()).not.toEqual([]);

    await phone.client.session.signOut();

    expect(await phone.services.notifications.listScheduled()).toEqual([]);
  });

  test('offline, ends the session on the server once the connection is back', async () => {
    const { phone, server } = await offline(miasPhone());
    const device = callerWith(server, phone.state().session.token);
    await phone.client.session.signOut();

    await phone.restart();
    await reconnect(phone);

    expect((await device.get('/me')).status).toBe(401);
    expect(await phone.services.tokenStorage.read()).toBeNull();
  });

  test('leaves nothing of a sync that was on its way', async () => {
    const { phone, parent, child } = await miasPhone();
    await bodyOf(addReminder(parent, child));
    const held = phone.network.holdNextAnswerTo('GET /sync');
    const catchingUp = phone.client.catchUp();
    const release = await held;

    const signingOut = phone.client.session.signOut();
    release();
    await Promise.all([signingOut, catchingUp]);

    expect([phone.shown('reminders'), storedKeys(phone)]).toEqual([[], []]);
  });

  test('keeps the unsent writes if it fails', async () => {
    const { phone } = await withPhotoWaiting();
    failWritesTo(phone.services.storage, 'session');

    await expect(phone.client.session.signOut()).rejects.toThrow('The disk is full');

    expect(phone.state().outbox).toHaveLength(1);
  });

  test('with a photo waiting sends nothing as the sibling who signs in next', async () => {
    const { phone, sibling } = await withPhotoWaiting();
    await phone.client.session.signOut();
    await reconnect(phone);

    await signInAs(phone, sibling);

    expect(timesSent(phone, 'POST /media')).toBe(0);
    expect(phone.shown('tasks')).toEqual([]);
  });
});

describe('a session that the server ends', () => {
  test('clears the phone except for the outbox', async () => {
    const family = await withPhotoWaiting();

    await endSessionFromServer(family);

    expect(family.phone.state()).toMatchObject({ session: null, strandedWrites: [{ name: 'sendProof' }] });
    expect(storedKeys(family.phone)).toEqual(['v1/outbox/1']);
  });

  test('has its writes sent when the same member is back', async () => {
    const family = await withPhotoWaiting();
    await endSessionFromServer(family);

    await signInAs(family.phone, family.child);

    expect(await family.parent.list('/submissions')).toMatchObject([{ sentBy: family.child.id }]);
  });

  test('keeps its writes apart while a sibling signs in and out', async () => {
    const family = await withPhotoWaiting();
    await endSessionFromServer(family);

    await signInAs(family.phone, family.sibling);
    await family.phone.client.session.signOut();

    expect(family.server.storedFiles()).toEqual([]);
    expect(family.phone.state().strandedWrites).toMatchObject([{ state: 'waiting' }]);
  });

  test('leaves no photo behind that had been sent already', async () => {
    const family = await miasPhone();
    const { phone } = family;
    phone.network.once('GET /sync', async () => (phone.network.isOffline = true));
    await queueProof(phone, family.task);
    await phone.client.catchUp();

    await endSessionFromServer(family);

    expect([storedKeys(phone), await phone.services.files.list()]).toEqual([[], []]);
  });

  test('is not what a proxy’s 401 page means', async () => {
    const { phone } = await miasPhone();
    phone.network.answerNext('GET /sync', 401, '<h1>Authorization Required</h1>');

    await phone.client.catchUp();
    await phone.restart();

    expect(phone.state().session).not.toBeNull();
  });
});
