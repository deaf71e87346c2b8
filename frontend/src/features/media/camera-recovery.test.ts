import { childsPhone } from '../../../../test/factories/queued-writes';
import { recoverInterruptedPhoto, takeRecoverably } from './camera-recovery';
import { keptFileName } from './kept-path';

const BOOK_FORM = { screen: 'BookEditor', params: { title: 'Matilda' } };

async function phoneClosedUnderTheCamera() {
  const { phone } = await childsPhone();
  phone.services.camera.take = () => new Promise(() => undefined);
  void takeRecoverably(phone.services, BOOK_FORM);
  await phone.restart();
  return phone;
}

test('a photo taken while Android closed the app comes back with its form', async () => {
  const { services } = await phoneClosedUnderTheCamera();

  const resume = await recoverInterruptedPhoto(services);

  expect(resume).toMatchObject(BOOK_FORM);
  expect(await services.files.list()).toEqual([keptFileName(resume.params.photoPath)]);
});

test('it comes back only once', async () => {
  const { services } = await phoneClosedUnderTheCamera();
  await recoverInterruptedPhoto(services);

  expect(await recoverInterruptedPhoto(services)).toBeNull();
});

test('nothing opens when Android has lost the photo', async () => {
  const { services } = await phoneClosedUnderTheCamera();
  services.camera.recoverInterrupted = async () => null;

  expect(await recoverInterruptedPhoto(services)).toBeNull();
});

test('it does not come back for whoever signs in next', async () => {
  const phone = await phoneClosedUnderTheCamera();

  await phone.client.session.signOut();

  expect(await recoverInterruptedPhoto(phone.services)).toBeNull();
});

test('a photo taken without interruption leaves nothing to recover', async () => {
  const { phone } = await childsPhone();

  await takeRecoverably(phone.services, BOOK_FORM);

  expect(await recoverInterruptedPhoto(phone.services)).toBeNull();
});
