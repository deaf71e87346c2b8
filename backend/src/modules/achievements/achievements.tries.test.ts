import {
  childWithAchievement,
  childWithApprovedAchievement,
  waitingSubmissions,
} from '../../../../test/factories/records';
import { approve, decline, undo } from '../../../../test/factories/tasks';
import { bodyOf } from '../../../../test/server/people';

describe('editing an achievement after a verdict', () => {
  test('an approved one goes back to pending, without the old comment', async () => {
    const { child, edit } = await childWithApprovedAchievement();

    await edit({ title: 'Swam 50 metres' });

    expect(await child.list('/achievements')).toMatchObject([
      { title: 'Swam 50 metres', status: 'pending', comment: null },
    ]);
  });

  test('a declined one goes back in the queue as a second try', async () => {
    const { parent, submission, edit } = await childWithAchievement();
    await decline(parent, submission);

    await edit({ description: 'In the big pool' });

    expect(await waitingSubmissions(parent)).toMatchObject([{ tryNumber: 2 }]);
  });

  test('keeping the photo does not count as sending it twice', async () => {
    const { parent, edit } = await childWithApprovedAchievement();

    await edit({ title: 'Swam 50 metres' });

    expect(await waitingSubmissions(parent)).toMatchObject([{ repeatsPhoto: false }]);
  });

  test('an edit that changes nothing leaves it approved', async () => {
    const { achievement, edit } = await childWithApprovedAchievement();

    const edited = await edit({
      title: ` ${achievement.title} `,
      description: '',
      photoPath: achievement.photoPath,
    });

    expect(edited.status).toBe('approved');
  });

  test('the earlier verdict can no longer be undone', async () => {
    const { parent, submission, edit } = await childWithApprovedAchievement();
    await edit({ title: 'Swam 50 metres' });

    const response = await undo(parent, submission);

    expect(response.body.error.code).toBe('undo-resubmitted');
  });

  test('repeating the earlier approval does not approve the new photo', async () => {
    const { parent, child, submission, edit } = await childWithApprovedAchievement();
    await edit({ photoPath: await child.uploadPhoto() });

    await approve(parent, submission);

    expect(await child.list('/achievements')).toMatchObject([{ status: 'pending' }]);
  });

  test.each([
    ['parent', 200],
    ['child', 200],
    ['sibling', 403],
  ])('once a second photo is approved, the declined one answers the %s with %i', async (viewer, status) => {
    const family = await childWithAchievement();
    const { parent, child, submission, edit } = family;
    await decline(parent, submission);
    await edit({ photoPath: await child.uploadPhoto() });
    const [secondTry] = await waitingSubmissions(parent);
    await bodyOf(approve(parent, secondTry));

    const response = await family[viewer].get(`/media/${submission.photoPath}`);

    expect(response.status).toBe(status);
  });

  test('a reviewed photo stays when a waiting try that kept it is replaced', async () => {
    const { child, submission, edit } = await childWithApprovedAchievement();
    await edit({ title: 'Swam 50 metres' });

    await edit({ photoPath: await child.uploadPhoto() });

    expect((await child.get(`/media/${submission.photoPath}`)).status).toBe(200);
  });
});

describe('editing a pending achievement', () => {
  test('exactly one submission waits, with the new photo', async () => {
    const { parent, child, edit } = await childWithAchievement();
    const photoPath = await child.uploadPhoto();

    await edit({ photoPath });

    expect(await parent.list('/submissions')).toMatchObject([{ status: 'pending', tryNumber: 1, photoPath }]);
  });

  test('a parent who is looking at the old photo cannot approve the new one', async () => {
    const { parent, child, submission, edit } = await childWithAchievement();
    await edit({ photoPath: await child.uploadPhoto() });

    const response = await approve(parent, submission);

    expect(response.status).toBe(404);
  });

  test('the replaced photo leaves the disk', async () => {
    const { server, child, achievement, edit } = await childWithAchievement();

    await edit({ photoPath: await child.uploadPhoto() });

    expect(server.storedFiles()).not.toContain(achievement.photoPath);
  });

  test('a new title keeps the time at which the photo was taken', async () => {
    const { server, parent, submission, edit } = await childWithAchievement();
    server.jumpTo('2027-01-07T15:00Z');

    await edit({ title: 'Swam 50 metres' });

    expect(await waitingSubmissions(parent)).toMatchObject([{ takenAt: submission.takenAt }]);
  });

  test('the status cannot be written', async () => {
    const { edit } = await childWithAchievement();

    expect((await edit({ title: 'Swam 50 metres', status: 'approved' })).status).toBe('pending');
  });
});
