import { randomUUID } from 'node:crypto';
import { addTask } from '../../../../test/factories/tasks';
import { phoneOf } from '../../../../test/phone/fake-phone';
import { bodyOf, familyOfFour, familyOfTwo, joinAsChild, PASSWORD } from '../../../../test/server/people';
import { signIn } from '../session/enter';
import { deleteMyData } from './delete-my-data';

const NOTHING = { session: null, token: null, strandedWrites: [], storedKeys: [], files: [] };

async function childWithUnsentPhoto() {
  const { parent, child } = await familyOfTwo();
  const task = await bodyOf(addTask(parent, child));
  const phone = await phoneOf(child);
  const proof = {
    id: randomUUID(),
    kind: 'task',
    itemId: task.id,
    childId: child.id,
    takenAt: child.server.now(),
  };
  phone.network.answerNext('POST /media', 413);
  await phone.client.outbox.add('sendProof', { ...proof, photoPath: await phone.takePhoto() });
  await phone.client.catchUp();
  return { parent, child, phone };
}

/** All but the language, which is the phone's. */
async function leftOn(phone) {
  const { session, strandedWrites } = phone.state();
  const { tokenStorage, storage, files } = phone.services;
  const storedKeys = (await storage.getAllKeys()).filter((key) => !key.endsWith('language'));
  return { session, strandedWrites, storedKeys, token: await tokenStorage.read(), files: await files.list() };
}

async function learnOfSignOut({ client }) {
  await client.catchUp();
  await client.session.finishSignOut();
}

test('nothing of the member stays on the phone, not even an unsent photo', async () => {
  const { phone } = await childWithUnsentPhoto();

  await deleteMyData(phone.client);

  expect(await leftOn(phone)).toEqual(NOTHING);
});

test('nothing stays when the feed hears of the deletion before its answer arrives', async () => {
  const { phone } = await childWithUnsentPhoto();
  phone.network.once('DELETE /me', async (send) => {
    const answer = await send();
    await learnOfSignOut(phone);
    return answer;
  });

  await deleteMyData(phone.client);

  expect(await leftOn(phone)).toEqual(NOTHING);
});

test('nothing stays when the deletion’s answer is lost', async () => {
  const { phone } = await childWithUnsentPhoto();
  phone.network.loseNextAnswerTo('DELETE /me');

  await deleteMyData(phone.client);

  expect(await leftOn(phone)).toEqual(NOTHING);
});

test('without a connection it fails, and the phone keeps everything', async () => {
  const { phone } = await childWithUnsentPhoto();
  const before = await leftOn(phone);
  phone.network.isOffline = true;

  await expect(deleteMyData(phone.client)).rejects.toMatchObject({ code: 'unreachable' });

  expect(await leftOn(phone)).toEqual(before);
});

test('a phone that has been signed out does not take that for a deletion', async () => {
  const { parent, child, phone } = await childWithUnsentPhoto();
  await parent.post(`/members/${child.id}/sign-out`);

  await expect(deleteMyData(phone.client)).rejects.toMatchObject({ code: 'signed-out' });
});

test('someone else’s unsent photo keeps waiting on a shared phone', async () => {
  const { parent, child, phone } = await childWithUnsentPhoto();
  const sibling = await joinAsChild(parent, 'Leo');
  await parent.post(`/members/${child.id}/sign-out`);
  await learnOfSignOut(phone);
  await signIn(phone.client, { email: sibling.email, password: PASSWORD });

  await deleteMyData(phone.client);

  expect(phone.state().strandedWrites).toMatchObject([{ memberId: child.id }]);
});

test('a parent who has unknowingly become the last does not take the family with them', async () => {
  const { parent, otherParent, child } = await familyOfFour();
  const phone = await phoneOf(parent);
  await otherParent.delete('/me');

  await expect(deleteMyData(phone.client)).rejects.toMatchObject({ code: 'last-parent' });
  expect((await child.get('/me')).status).toBe(200);
});
