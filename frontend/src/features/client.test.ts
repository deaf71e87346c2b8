import { offline, parentsPhone, reconnect, timesSent } from '../../../test/factories/queued-writes';
import { childWithWaitingPhoto, decline } from '../../../test/factories/tasks';
import { bodyOf } from '../../../test/server/people';

const approveOn = (phone, submission) =>
  phone.client.writeNow({ method: 'POST', url: `/submissions/${submission.id}/approve` });

test('a verdict is on screen by the time that it resolves', async () => {
  const { phone, submission } = await parentsPhone(childWithWaitingPhoto);

  await approveOn(phone, submission);

  expect(phone.shown('tasks')).toMatchObject([{ status: 'approved' }]);
});

test('a verdict given offline fails, and is not sent later', async () => {
  const { phone, parent, submission } = await offline(parentsPhone(childWithWaitingPhoto));

  await expect(approveOn(phone, submission)).rejects.toMatchObject({ code: 'unreachable' });
  await reconnect(phone);

  expect(await parent.list('/submissions')).toMatchObject([{ status: 'pending' }]);
});

test('a verdict whose answer was lost is not repeated, and the refresh shows that it arrived', async () => {
  const { phone, submission } = await parentsPhone(childWithWaitingPhoto);
  const request = `POST /submissions/${submission.id}/approve`;
  phone.network.loseNextAnswerTo(request);

  await expect(approveOn(phone, submission)).rejects.toMatchObject({ code: 'unreachable' });
  await phone.client.session.connection.feed.settled();

  expect(timesSent(phone, request)).toBe(1);
  expect(phone.shown('submissions')).toMatchObject([{ status: 'approved' }]);
});

test('a verdict that comes second shows the first, also straight after a spell offline', async () => {
  const { phone, parent, submission } = await offline(parentsPhone(childWithWaitingPhoto));
  await phone.client.catchUp();
  await bodyOf(decline(parent, submission));
  phone.network.isOffline = false;

  await expect(approveOn(phone, submission)).rejects.toMatchObject({ code: 'already-decided' });

  expect(phone.shown('submissions')).toMatchObject([{ status: 'declined', reviewedBy: parent.id }]);
});
