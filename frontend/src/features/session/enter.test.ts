import { newcomer } from '../../../../test/factories/accounts';
import { childsPhone, signInAs } from '../../../../test/factories/queued-writes';
import { makePhone, phoneOf } from '../../../../test/phone/fake-phone';
import { failWritesTo } from '../../../../test/phone/memory-disk';
import { familyOfFour, profile } from '../../../../test/server/people';
import { createFamily } from './enter';

const PARKERS = { name: 'The Parkers', timezone: 'Europe/London', ...profile('Mum') };

const newcomersPhone = async () => phoneOf((await newcomer()).person);

test('creating a family again after a lost answer leads into the first', async () => {
  const phone = await newcomersPhone();
  phone.network.loseNextAnswerTo('POST /families');
  await expect(createFamily(phone.client, PARKERS)).rejects.toMatchObject({ code: 'unreachable' });

  await createFamily(phone.client, { ...PARKERS, name: 'Second try' });

  expect(phone.shown('families')).toMatchObject([{ name: 'The Parkers' }]);
});

test('creating a family can be tried again after the phone was full', async () => {
  const phone = await newcomersPhone();
  phone.services.storage.isFull = true;
  await expect(createFamily(phone.client, PARKERS)).rejects.toThrow('The disk is full');
  phone.services.storage.isFull = false;

  await createFamily(phone.client, PARKERS);

  expect(phone.shown('families')).toMatchObject([{ name: 'The Parkers' }]);
});

test('a sign-in that breaks off does not open as the member whose token was lost', async () => {
  const { phone, parent } = await childsPhone(familyOfFour);
  await phone.services.tokenStorage.clear();
  await phone.restart();
  phone.services.storage.isFull = true;
  await expect(signInAs(phone, parent)).rejects.toThrow('The disk is full');

  await phone.restart();

  expect(phone.state().session).toBeNull();
});

test('a sign-in still syncs when the language choice cannot be stored', async () => {
  const { server, child } = await familyOfFour();
  const phone = makePhone(server);
  await phone.client.open();
  failWritesTo(phone.services.storage, 'language-choice');

  await signInAs(phone, child);

  expect(phone.shown('members')).toHaveLength(4);
});
