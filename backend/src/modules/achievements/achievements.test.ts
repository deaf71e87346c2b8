import { familyWithAddedChild } from '../../../../test/factories/accounts';
import {
  addAchievement,
  childWithAchievement,
  childWithApprovedAchievement,
  waitingSubmissions,
} from '../../../../test/factories/records';
import { decline, undo } from '../../../../test/factories/tasks';
import { bodyOf } from '../../../../test/server/people';

describe('a new achievement', () => {
  test('it waits in the approval queue', async () => {
    const { achievement, submission } = await childWithAchievement();

    expect(submission).toMatchObject({
      kind: 'achievement',
      itemId: achievement.id,
      photoPath: achievement.photoPath,
    });
  });

  test('the parents get a push that opens its submission', async () => {
    const { otherParent, submission } = await childWithAchievement();

    expect(await otherParent.pushes()).toEqual([
      { title: 'Mia sent a photo', body: 'Swam 25 metres', link: { kind: 'submission', id: submission.id } },
    ]);
  });

  test('one that a parent adds for a child without an e-mail shows who sent it', async () => {
    const { parent, addedChild } = await familyWithAddedChild();

    await addAchievement(parent, addedChild);

    expect(await waitingSubmissions(parent)).toMatchObject([{ childId: addedChild.id, sentBy: parent.id }]);
  });

  test('a sibling does not see it', async () => {
    const { sibling } = await childWithAchievement();

    expect(await sibling.list('/achievements')).toEqual([]);
  });

  test('a sibling cannot open its photo', async () => {
    const { sibling, achievement } = await childWithAchievement();

    expect((await sibling.get(`/media/${achievement.photoPath}`)).status).toBe(403);
  });
});

describe('a verdict', () => {
  test('a sibling sees an approved achievement without the comment', async () => {
    const { sibling } = await childWithApprovedAchievement();

    expect(await sibling.list('/achievements')).toMatchObject([{ status: 'approved', comment: null }]);
  });

  test('a sibling can open an approved photo', async () => {
    const { sibling, achievement } = await childWithApprovedAchievement();

    expect((await sibling.get(`/media/${achievement.photoPath}`)).status).toBe(200);
  });

  test('a sibling does not see the tries of an approved achievement', async () => {
    const { sibling } = await childWithApprovedAchievement();

    expect(await sibling.list('/submissions')).toEqual([]);
  });

  test('the child sees a declined achievement with the comment', async () => {
    const { parent, child, submission } = await childWithAchievement();

    await decline(parent, submission, { comment: 'Too blurry' });

    expect(await child.list('/achievements')).toMatchObject([{ status: 'declined', comment: 'Too blurry' }]);
  });

  test('undoing an approval takes it off a sibling’s phone', async () => {
    const { parent, sibling, achievement, submission } = await childWithApprovedAchievement();
    const { cursor } = await sibling.sync();

    await undo(parent, submission);

    expect((await sibling.sync(cursor)).removed).toEqual({ achievements: [achievement.id] });
  });
});

describe('deleting an achievement', () => {
  test('a parent cannot delete one that the child added', async () => {
    const { parent, achievement } = await childWithAchievement();

    expect((await parent.delete(`/achievements/${achievement.id}`)).status).toBe(403);
  });

  test('its submission leaves the parents’ phones with it', async () => {
    const { parent, child, achievement, submission } = await childWithAchievement();
    const { cursor } = await parent.sync();

    await child.delete(`/achievements/${achievement.id}`);

    expect((await parent.sync(cursor)).removed).toEqual({
      achievements: [achievement.id],
      submissions: [submission.id],
    });
  });

  test('the photos of all its tries leave the disk', async () => {
    const { server, child, achievement, edit } = await childWithApprovedAchievement();
    await edit({ photoPath: await child.uploadPhoto() });

    await child.delete(`/achievements/${achievement.id}`);

    expect(server.storedFiles()).toEqual([]);
  });

  test('its photo goes when its child leaves', async () => {
    const { server, child } = await childWithApprovedAchievement();

    await bodyOf(child.delete('/me'));

    expect(server.storedFiles()).toEqual([]);
  });
});
