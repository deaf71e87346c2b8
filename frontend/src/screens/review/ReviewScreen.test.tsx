import { randomUUID } from 'node:crypto';
import { act, screen } from '@testing-library/react-native';
import { addCompetition } from '../../../../test/factories/competitions';
import { childWithJob, sendJobProof } from '../../../../test/factories/jobs';
import { NEXT_WEEK } from '../../../../test/factories/rotas';
import { addTask, approve, childWithWaitingPhoto, sendProof } from '../../../../test/factories/tasks';
import { openAppAs, press } from '../../../../test/phone/render-app';
import { bodyOf, familyOfFour, familyOfTwo } from '../../../../test/server/people';
import { makePhoto } from '../../../../test/server/photos';

test('an old push for a reviewed photo shows its verdict, and no way to give another', async () => {
  const { parent, otherParent, submission } = await childWithWaitingPhoto(familyOfFour);
  await approve(otherParent, submission);
  const phone = await openAppAs(parent);

  act(() => phone.services.push.tap({ kind: 'submission', id: submission.id }));

  expect(await screen.findByText(/Approved by Dad/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Decline' })).toBeNull();
});

test('declining from a stale screen says who decided first', async () => {
  const { parent, otherParent, submission } = await childWithWaitingPhoto(familyOfFour);
  const phone = await openAppAs(parent);
  await press('Review');
  await phone.client.setOnScreen(false);
  await approve(otherParent, submission);

  await press('Decline');
  await press('Not quite finished');

  expect(await screen.findByText('Someone else decided on this photo first.')).toBeOnTheScreen();
  expect(await screen.findByText(/Approved by Dad/)).toBeOnTheScreen();
});

test('approving without a connection says so and keeps the photo waiting', async () => {
  const { parent } = await childWithWaitingPhoto();
  const phone = await openAppAs(parent);
  await press('Review');
  phone.network.isOffline = true;

  await press('Approve');

  expect(await screen.findByText(/can’t reach the server/)).toBeOnTheScreen();
  expect(await parent.list('/submissions')).toMatchObject([{ status: 'pending' }]);
});

test('one tap on praise approves with it as the comment', async () => {
  const { parent } = await childWithWaitingPhoto();
  await openAppAs(parent);
  await press('Review');

  await press('Great job!');

  await screen.findByText('No photos are waiting.');
  expect(await parent.list('/tasks')).toMatchObject([{ status: 'approved', comment: 'Great job!' }]);
});

test('undo brings the photo back for another verdict', async () => {
  const { parent } = await childWithWaitingPhoto();
  await openAppAs(parent);
  await press('Review');
  await press('Approve');

  await press('Undo');

  expect(await screen.findByRole('button', { name: 'Approve' })).toBeOnTheScreen();
});

test('a photo that the child has sent before is pointed out', async () => {
  const { parent, child } = await familyOfTwo();
  const photo = await makePhoto();
  const send = async () =>
    bodyOf(
      sendProof(child, await bodyOf(addTask(parent, child)), { photoPath: await child.uploadPhoto(photo) }),
    );
  await approve(parent, await send());
  await send();
  await openAppAs(parent);

  await press('Review');

  expect(await screen.findByText('This very photo has been sent before.')).toBeOnTheScreen();
});

test('a photo that was held up shows when it was taken and when it arrived', async () => {
  const { parent, child } = await familyOfTwo();
  await sendProof(child, await bodyOf(addTask(parent, child)), { takenAt: '2027-01-06T17:30:00Z' });
  await openAppAs(parent);

  await press('Review');

  expect(await screen.findByText('Taken yesterday 17:30, arrived today 09:00.')).toBeOnTheScreen();
});

test('a weekly job offers the activity that was logged with it last time', async () => {
  const { parent, child, job } = await childWithJob();
  const competition = await bodyOf(addCompetition(parent, [child, parent]));
  const points = {
    id: randomUUID(),
    competitionId: competition.id,
    activityId: competition.activities[0].id,
  };
  await approve(parent, await bodyOf(sendJobProof(child, job)), { points });
  await sendJobProof(child, job, { weekOf: NEXT_WEEK });
  await openAppAs(parent);

  await press('Review');

  expect(await screen.findByLabelText('Also log Tidy up +10')).toBeOnTheScreen();
});
