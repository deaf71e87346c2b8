import { screen } from '@testing-library/react-native';
import { queueProof } from '../../../../test/factories/queued-writes';
import { childWithTask } from '../../../../test/factories/tasks';
import { openAppAs, press } from '../../../../test/phone/render-app';

async function signOutWithPhotoWaiting() {
  const { child, task } = await childWithTask();
  const phone = await openAppAs(child);
  phone.network.isOffline = true;
  await queueProof(phone, task);
  await press('Family', 'tab');
  await press('Settings');
  await press('Sign out');
  return phone;
}

test('signing out with a photo waiting asks first', async () => {
  await signOutWithPhotoWaiting();

  expect(await screen.findByText(/1 change is still only on this phone/)).toBeOnTheScreen();
});

test('Android’s back button answers no, and the photo stays', async () => {
  const phone = await signOutWithPhotoWaiting();
  await screen.findByText('Sign out anyway');

  phone.services.system.backPresses.tell();

  await screen.findByRole('button', { name: 'Sign out' });
  expect(phone.state().outbox).toHaveLength(1);
});

test('signing out anyway takes the photo off the phone', async () => {
  const phone = await signOutWithPhotoWaiting();

  await press('Sign out anyway');

  await screen.findByText('I have a sign-in code');
  expect(await phone.services.files.list()).toEqual([]);
});
