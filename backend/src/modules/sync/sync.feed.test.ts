import { DAY } from '@duckrow/domain/time/instants';
import { addTask, childWithTask, childWithWaitingPhoto, sendProof } from '../../../../test/factories/tasks';
import { bodyOf, familyOfFour, familyOfTwo, foundFamily } from '../../../../test/server/people';

const NO_NEWS = { cursor: expect.any(String), fresh: false, records: {}, removed: {} };

describe('a fresh copy', () => {
  test('answers a caller with no cursor', async () => {
    const { parent, child, task } = await childWithTask();

    const feed = await child.sync();

    expect(feed).toMatchObject({
      fresh: true,
      records: { tasks: [task], members: [{ id: parent.id }, { id: child.id }], submissions: [] },
    });
  });

  test.each([
    ['makes no sense', () => 'nonsense'],
    ['comes from another copy of the database', (cursor) => cursor.replace(/^\w+/, 'other')],
    ['is ahead of the server', (cursor) => cursor.replace(/\.\d+\./, '.999.')],
  ])('answers a cursor that %s', async (_fault, spoil) => {
    const { child } = await familyOfTwo();
    const { cursor } = await child.sync();

    expect((await child.sync(spoil(cursor))).fresh).toBe(true);
  });

  test('comes once a week to a phone that syncs every day', async () => {
    const { server, child } = await familyOfTwo();
    let feed = await child.sync();
    const freshDays = [];

    for (let day = 1; day <= 15; day += 1) {
      await server.runFor(DAY);
      feed = await child.sync(feed.cursor);
      if (feed.fresh) freshDays.push(day);
    }

    expect(freshDays).toEqual([7, 14]);
  });

  test('holds nothing of a sibling’s', async () => {
    const { sibling } = await childWithWaitingPhoto(familyOfFour);

    expect((await sibling.sync()).records).toMatchObject({ tasks: [], submissions: [] });
  });

  test('keeps the invite code from a child', async () => {
    const { parent, child } = await familyOfTwo();

    expect(JSON.stringify(await child.sync())).not.toContain(parent.family.inviteCode);
  });
});

describe('after a cursor', () => {
  test('only what is new arrives', async () => {
    const { parent, child } = await childWithTask();
    const { cursor } = await child.sync();

    const task = await bodyOf(addTask(parent, child, { title: 'Feed the cat' }));

    expect(await child.sync(cursor)).toEqual({ ...NO_NEWS, records: { tasks: [task] } });
  });

  test('a change that has arrived does not arrive again', async () => {
    const { parent, child } = await familyOfTwo();
    const first = await child.sync();
    await bodyOf(addTask(parent, child));
    const second = await child.sync(first.cursor);

    expect(await child.sync(second.cursor)).toEqual({ ...NO_NEWS, cursor: second.cursor });
  });

  test('a record that changed twice arrives once, as it now is', async () => {
    const { parent, child, task } = await childWithTask();
    const { cursor } = await child.sync();

    await bodyOf(parent.patch(`/tasks/${task.id}`, { title: 'Feed the cat' }));
    const latest = await bodyOf(parent.patch(`/tasks/${task.id}`, { reward: 'A story' }));

    expect((await child.sync(cursor)).records).toEqual({ tasks: [latest] });
  });

  test('a deletion arrives as the ids of all that went', async () => {
    const { parent, child, task, submission } = await childWithWaitingPhoto();
    const { cursor } = await child.sync();

    await bodyOf(parent.delete(`/tasks/${task.id}`));

    expect(await child.sync(cursor)).toEqual({
      ...NO_NEWS,
      removed: { tasks: [task.id], submissions: [submission.id] },
    });
  });

  test('a sibling hears nothing of a task or its photo', async () => {
    const { parent, child, sibling } = await familyOfFour();
    const { cursor } = await sibling.sync();

    await bodyOf(sendProof(child, await bodyOf(addTask(parent, child))));

    expect(await sibling.sync(cursor)).toEqual(NO_NEWS);
  });

  test('a sibling hears nothing of their removal', async () => {
    const { parent, sibling, task } = await childWithWaitingPhoto(familyOfFour);
    const { cursor } = await sibling.sync();

    await bodyOf(parent.delete(`/tasks/${task.id}`));

    expect(await sibling.sync(cursor)).toEqual(NO_NEWS);
  });

  test('another family’s cursor does not even move', async () => {
    const { server, parent, child } = await familyOfTwo();
    const neighbour = await foundFamily(server);
    const { cursor } = await neighbour.sync();

    await bodyOf(addTask(parent, child));

    expect(await neighbour.sync(cursor)).toEqual({ ...NO_NEWS, cursor });
  });
});
