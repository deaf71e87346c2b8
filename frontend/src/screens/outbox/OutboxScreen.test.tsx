import { screen } from '@testing-library/react-native';
import { queueProof, queueTask, reconnect } from '../../../../test/factories/queued-writes';
import { childWithTask } from '../../../../test/factories/tasks';
import { openAppAs, press } from '../../../../test/phone/render-app';
import { familyOfTwo } from '../../../../test/server/people';

test('a write on which the server keeps failing can be discarded', async () => {
  const { parent, child } = await familyOfTwo();
  const phone = await openAppAs(parent);
  phone.network.intercept = (request, send) =>
    request === 'POST /tasks' ? { status: 500, data: '', headers: {} } : send();
  await queueTask(phone, child);
  await press(/1 change is saved here/);

  await press('Discard');
  await screen.findByText('Discard for good?');
  await press('Discard');

  expect(await screen.findByText('Everything has been sent.')).toBeOnTheScreen();
});

test('Welcome tells of a photo that an ended session left unsent', async () => {
  const { parent, child, task } = await childWithTask();
  const phone = await openAppAs(child);
  phone.network.isOffline = true;
  await queueProof(phone, task);

  await parent.post(`/members/${child.id}/sign-out`);
  await reconnect(phone);

  expect(await screen.findByText(/It will go when the same person signs in again/)).toBeOnTheScreen();
});
