import { MINUTE } from '@duckrow/domain/time/instants';
import {
  addTask,
  approve,
  childWithSixTasks,
  childWithWaitingPhoto,
  decline,
  sendProof,
  submitAndApprove,
  undo,
} from '../../../../test/factories/tasks';
import { bodyOf, familyOfFour } from '../../../../test/server/people';

/** A child's first push announced the task. */
async function verdictsPushedTo(child) {
  return (await child.pushes()).slice(1);
}

describe('a verdict', () => {
  test('approving the photo approves the task', async () => {
    const { parent, child, submission } = await childWithWaitingPhoto();

    await approve(parent, submission);

    expect(await child.list('/tasks')).toMatchObject([{ status: 'approved' }]);
  });

  test('declining it shows the comment on the task', async () => {
    const { parent, child, submission } = await childWithWaitingPhoto();

    await decline(parent, submission, { comment: ' Under the bed too ' });

    expect(await child.list('/tasks')).toMatchObject([{ status: 'declined', comment: 'Under the bed too' }]);
  });

  test('it needs no body', async () => {
    const { parent, submission } = await childWithWaitingPhoto();

    const response = await parent.post(`/submissions/${submission.id}/approve`);

    expect(response.body.status).toBe('approved');
  });

  test.each([
    ['Approved!', 'Tidy your room', approve, {}],
    ['Approved: Tidy your room', 'Spotless', approve, { comment: 'Spotless' }],
    ['Try again', 'Tidy your room', decline, { comment: ' ' }],
    ['Try again: Tidy your room', 'Socks & shoes', decline, { comment: 'Socks & shoes' }],
  ])('the child is pushed “%s” over “%s”', async (title, body, giveVerdict, review) => {
    const { parent, child, task, submission } = await childWithWaitingPhoto();

    await giveVerdict(parent, submission, review);

    expect(await verdictsPushedTo(child)).toMatchObject([
      { title, body, link: { kind: 'task', id: task.id } },
    ]);
  });

  test('a child who approves their own photo changes nothing', async () => {
    const { child, submission } = await childWithWaitingPhoto();

    const response = await approve(child, submission);

    expect(response.status).toBe(403);
    expect(await child.list('/submissions')).toEqual([submission]);
  });

  test('a parent who opens the push later finds the photo with its verdict and reviewer', async () => {
    const { parent, otherParent, submission } = await childWithWaitingPhoto(familyOfFour);
    const { link } = (await otherParent.pushes()).at(-1);

    await approve(parent, submission);

    expect(await otherParent.list('/submissions')).toMatchObject([
      { id: link.id, status: 'approved', reviewedBy: parent.id },
    ]);
  });
});

describe('the first verdict wins', () => {
  test('a decline from a stale screen is told who approved', async () => {
    const { parent, otherParent, submission } = await childWithWaitingPhoto(familyOfFour);
    await approve(parent, submission);

    const response = await decline(otherParent, submission);

    expect(response.status).toBe(409);
    expect(response.body.error).toEqual({
      code: 'already-decided',
      message: 'Mum has approved this photo already.',
    });
  });

  test.each([
    ['decline', decline],
    ['approval', approve],
  ])('a later %s changes nothing and sends no second push', async (_verdict, giveVerdict) => {
    const { parent, otherParent, child, submission } = await childWithWaitingPhoto(familyOfFour);
    const approved = await bodyOf(approve(parent, submission));

    await giveVerdict(otherParent, submission, { comment: 'My turn' });

    expect(await child.list('/submissions')).toEqual([approved]);
    expect(await verdictsPushedTo(child)).toHaveLength(1);
  });
});

describe('undo', () => {
  test('for ten minutes it puts the photo back in the queue', async () => {
    const { server, parent, submission } = await childWithWaitingPhoto();
    await approve(parent, submission, { comment: 'Spotless' });
    await server.runFor(10 * MINUTE);

    await undo(parent, submission);

    expect(await parent.list('/submissions')).toEqual([submission]);
    expect(await parent.list('/tasks')).toMatchObject([{ status: 'submitted', approvedAt: null }]);
  });

  test('repeating it changes nothing', async () => {
    const { parent, submission } = await childWithWaitingPhoto();
    await decline(parent, submission);
    await undo(parent, submission);

    expect(await undo(parent, submission)).toMatchObject({ status: 200, body: submission });
  });

  test('it is refused after ten minutes', async () => {
    const { server, parent, submission } = await childWithWaitingPhoto();
    await approve(parent, submission);
    await server.runFor(10 * MINUTE + 1);

    const response = await undo(parent, submission);

    expect(response).toMatchObject({ status: 409, body: { error: { code: 'undo-too-late' } } });
  });

  test('it is refused where it would make a seventh task', async () => {
    const { parent, child, tasks } = await childWithSixTasks();
    const submission = await submitAndApprove(parent, child, tasks[0]);
    await addTask(parent, child);

    const response = await undo(parent, submission);

    expect(response.body.error.code).toBe('task-limit');
  });

  test('it is refused once the reward has been given', async () => {
    const { parent, task, submission } = await childWithWaitingPhoto();
    await approve(parent, submission);
    await parent.patch(`/tasks/${task.id}`, { rewardGiven: true });

    const response = await undo(parent, submission);

    expect(response.body.error.code).toBe('reward-given');
  });

  test('it is refused once the child has sent another photo', async () => {
    const { parent, child, task, submission } = await childWithWaitingPhoto();
    await decline(parent, submission);
    await sendProof(child, task);

    const response = await undo(parent, submission);

    expect(response.body.error.code).toBe('undo-resubmitted');
  });
});
