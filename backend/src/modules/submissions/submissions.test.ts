import { randomUUID } from 'node:crypto';
import {
  addTask,
  addTasks,
  approve,
  childWithTask,
  childWithWaitingPhoto,
  decline,
  sendProof,
} from '../../../../test/factories/tasks';
import { bodyOf, familyOfFour, familyOfTwo } from '../../../../test/server/people';
import { makePhoto } from '../../../../test/server/photos';

async function sendThisPhoto(child, task, bytes) {
  return bodyOf(sendProof(child, task, { photoPath: await child.uploadPhoto(bytes) }));
}

describe('sending a photo', () => {
  test('it waits in the parents’ queue', async () => {
    const { parent, submission } = await childWithWaitingPhoto();

    expect(await parent.list('/submissions')).toEqual([{ ...submission, status: 'pending', tryNumber: 1 }]);
  });

  test('the task shows it as submitted', async () => {
    const { child, submission } = await childWithWaitingPhoto();

    expect(await child.list('/tasks')).toMatchObject([
      { status: 'submitted', photoPath: submission.photoPath },
    ]);
  });

  test('both parents get a push that opens it', async () => {
    const { parent, otherParent, submission } = await childWithWaitingPhoto(familyOfFour);
    const push = {
      title: 'Mia sent a photo',
      body: 'Tidy your room',
      link: { kind: 'submission', id: submission.id },
    };

    expect(await parent.pushes()).toContainEqual(push);
    expect(await otherParent.pushes()).toContainEqual(push);
  });

  test('it keeps when it was taken apart from when it arrived', async () => {
    const { server, child, task } = await childWithTask();
    const takenAt = server.now();
    server.jumpTo('2027-01-09T09:00Z');

    const submission = await bodyOf(sendProof(child, task, { takenAt }));

    expect(submission).toMatchObject({ takenAt, receivedAt: server.now() });
  });

  test('a sibling does not see it', async () => {
    const { sibling } = await childWithWaitingPhoto(familyOfFour);

    expect(await sibling.list('/submissions')).toEqual([]);
  });

  test('a parent cannot send it for a child who has an account', async () => {
    const { parent, task } = await childWithTask();

    const response = await sendProof(parent, task);

    expect(response.status).toBe(403);
  });

  test.each([
    ['no photo', undefined],
    ['a path that was never uploaded', `${randomUUID()}.jpg`],
  ])('proof with %s is refused, leaving the task open and the parents alone', async (_case, photoPath) => {
    const { parent, child, task } = await childWithTask();
    const earlierPushes = await parent.pushes();

    const response = await sendProof(child, task, { photoPath });

    expect(response.status).toBe(400);
    expect(await child.list('/tasks')).toEqual([task]);
    expect(await parent.pushes()).toEqual(earlierPushes);
  });

  test('a retry answers with the same submission and pushes nothing more', async () => {
    const { parent, child, task, submission } = await childWithWaitingPhoto();
    const earlierPushes = await parent.pushes();

    const response = await sendProof(child, task, { id: submission.id, photoPath: submission.photoPath });

    expect(response).toMatchObject({ status: 200, body: submission });
    expect(await parent.pushes()).toEqual(earlierPushes);
  });
});

describe('sending another', () => {
  test('it is refused while the first is waiting', async () => {
    const { child, task } = await childWithWaitingPhoto();

    const response = await sendProof(child, task);

    expect(response).toMatchObject({ status: 409, body: { error: { code: 'proof-not-wanted' } } });
  });

  test('it is refused after an approval', async () => {
    const { parent, child, task, submission } = await childWithWaitingPhoto();
    await approve(parent, submission);

    const response = await sendProof(child, task);

    expect(response.body.error.code).toBe('proof-not-wanted');
  });

  test('after a decline it is a second try, beside the first and its comment', async () => {
    const { parent, child, task, submission } = await childWithWaitingPhoto();
    await decline(parent, submission, { comment: 'Under the bed too' });

    await sendProof(child, task);

    expect(await parent.list('/submissions')).toMatchObject([
      { tryNumber: 1, status: 'declined', comment: 'Under the bed too' },
      { tryNumber: 2, status: 'pending', comment: null },
    ]);
  });

  test('the task then shows the second try', async () => {
    const { parent, child, task, submission } = await childWithWaitingPhoto();
    await decline(parent, submission, { comment: 'Under the bed too' });

    const { photoPath } = await bodyOf(sendProof(child, task));

    expect(await child.list('/tasks')).toMatchObject([{ status: 'submitted', photoPath, comment: null }]);
  });
});

describe('a repeated photo', () => {
  test('it is accepted and pointed out', async () => {
    const { parent, child } = await familyOfTwo();
    const [first, second] = await addTasks(parent, child, 2);
    const photo = await makePhoto();
    await sendThisPhoto(child, first, photo);

    expect(await sendThisPhoto(child, second, photo)).toMatchObject({
      status: 'pending',
      repeatsPhoto: true,
    });
  });

  test('a different photo is not one', async () => {
    const { parent, child } = await childWithWaitingPhoto();

    const submission = await bodyOf(sendProof(child, await bodyOf(addTask(parent, child))));

    expect(submission.repeatsPhoto).toBe(false);
  });

  test('a photo that only a sibling has sent is not one', async () => {
    const { parent, child, sibling, task } = await childWithTask(familyOfFour);
    const photo = await makePhoto();
    await sendThisPhoto(sibling, await bodyOf(addTask(parent, sibling)), photo);

    expect(await sendThisPhoto(child, task, photo)).toMatchObject({ repeatsPhoto: false });
  });
});
