import {
  addJob,
  childrenSharingJob,
  childWithJob,
  editJob,
  sendJobProof,
} from '../../../../test/factories/jobs';
import { NEXT_WEEK, THIS_WEEK } from '../../../../test/factories/rotas';
import { decline } from '../../../../test/factories/tasks';
import { bodyOf, familyOfFour, familyOfTwo, foundFamily, joinAsChild } from '../../../../test/server/people';

describe('adding a job', () => {
  test('a new job is open this week and listed for its child', async () => {
    const { child, job } = await childWithJob();

    expect(await child.list('/jobs')).toEqual([
      { ...job, childId: child.id, weekOf: THIS_WEEK, status: 'open', photoPath: null },
    ]);
  });

  test('one made after this week’s due time starts next week', async () => {
    const { job } = await childWithJob({ weekday: 2 });

    expect(job).toMatchObject({ weekOf: NEXT_WEEK, status: 'open' });
  });

  test('each child who takes turns gets a push that opens it', async () => {
    const { sibling, job } = await childrenSharingJob();

    expect(await sibling.pushes()).toMatchObject([
      { title: 'New weekly job: Put the bins out', link: { kind: 'job', id: job.id } },
    ]);
  });

  test('sending it again answers with the job and its week', async () => {
    const { parent, child, job } = await childWithJob();

    expect(await addJob(parent, child, { id: job.id })).toMatchObject({ status: 200, body: job });
  });

  test.each([{ warnHours: 0 }, { warnHours: 73 }, { weekday: 8 }, { dueTime: '24:00' }, { title: ' ' }])(
    '%j is refused',
    async (fields) => {
      const { parent, child } = await familyOfTwo();

      expect((await addJob(parent, child, fields)).status).toBe(400);
    },
  );

  test('a parent cannot take turns', async () => {
    const { parent, child } = await familyOfTwo();

    const response = await addJob(parent, child, { childIds: [child.id, parent.id] });

    expect(response.body.error.code).toBe('not-a-child');
  });

  test('a child named twice takes one turn', async () => {
    const { parent, child, sibling } = await familyOfFour();

    const job = await bodyOf(addJob(parent, child, { childIds: [sibling.id, sibling.id] }));

    expect(job.childIds).toEqual([child.id, sibling.id]);
  });
});

describe('what a sibling sees', () => {
  test('nothing of a job that they have no turn in', async () => {
    const { parent, child, sibling } = await familyOfFour();
    await bodyOf(addJob(parent, child));

    expect(await sibling.list('/jobs')).toEqual([]);
  });

  test('whose week it is in a shared job, but not its status, photo or comment', async () => {
    const { parent, child, sibling, job } = await childrenSharingJob();
    await decline(parent, await bodyOf(sendJobProof(child, job)), { comment: 'And the green one' });

    expect(await sibling.list('/jobs')).toMatchObject([
      { childId: child.id, status: null, photoPath: null, comment: null },
    ]);
  });

  test('the shared job in the feed, but not the other’s week or photo', async () => {
    const { child, sibling, job } = await childrenSharingJob();
    await bodyOf(sendJobProof(child, job));

    const { records } = await sibling.sync();

    expect(records).toMatchObject({ jobs: [{ id: job.id }], jobWeeks: [], submissions: [] });
  });
});

describe('editing a job', () => {
  test('only the fields that are sent change', async () => {
    const { parent, job } = await childrenSharingJob({ icon: 'trash', doneMeans: 'On the kerb' });

    expect(await bodyOf(editJob(parent, job, { title: 'Recycling' }))).toEqual({
      ...job,
      title: 'Recycling',
    });
  });

  test('the status cannot be written', async () => {
    const { parent, job } = await childWithJob();

    expect(await bodyOf(editJob(parent, job, { status: 'approved' }))).toEqual(job);
  });

  test('a job handed to a sibling leaves the first child’s phone', async () => {
    const { parent, child, sibling, job } = await childrenSharingJob();
    const { cursor, records } = await child.sync();

    await editJob(parent, job, { childIds: [sibling.id] });

    expect((await child.sync(cursor)).removed).toEqual({
      jobs: [job.id],
      jobWeeks: [records.jobWeeks[0].id],
    });
  });

  test('a child who is brought into the turns is told', async () => {
    const { parent, child, job } = await childWithJob();
    const newcomer = await joinAsChild(parent, 'Leo');

    await editJob(parent, job, { childIds: [child.id, newcomer.id] });

    expect(await newcomer.pushes()).toMatchObject([{ title: 'New weekly job: Put the bins out' }]);
  });

  test('a child of another family cannot be brought in', async () => {
    const { server, parent, job } = await childWithJob();
    const stranger = await joinAsChild(await foundFamily(server));

    expect((await editJob(parent, job, { childId: stranger.id })).status).toBe(403);
  });
});

describe('deleting a job', () => {
  test('its weeks and tries leave the phones', async () => {
    const { parent, child, job } = await childWithJob();
    const submission = await bodyOf(sendJobProof(child, job));
    const { cursor, records } = await child.sync();

    await parent.delete(`/jobs/${job.id}`);

    expect((await child.sync(cursor)).removed).toEqual({
      jobs: [job.id],
      jobWeeks: [records.jobWeeks[0].id],
      submissions: [submission.id],
    });
  });

  test('its photos leave the disk', async () => {
    const { server, parent, child, job } = await childWithJob();
    await bodyOf(sendJobProof(child, job));

    await parent.delete(`/jobs/${job.id}`);

    expect(server.storedFiles()).toEqual([]);
  });

  test('sending its create again does not bring it back', async () => {
    const { parent, child, job } = await childWithJob();
    await parent.delete(`/jobs/${job.id}`);

    expect((await addJob(parent, child, { id: job.id })).status).toBe(204);
  });
});

describe('when a child deletes their data', () => {
  test('a shared job stays with the sibling', async () => {
    const { parent, child, sibling } = await childrenSharingJob();

    await bodyOf(child.delete('/me'));

    expect(await parent.list('/jobs')).toMatchObject([{ childIds: [sibling.id], childId: sibling.id }]);
  });

  test('a week that they had done is not asked of the sibling', async () => {
    const { child, sibling, job } = await childrenSharingJob();
    await bodyOf(sendJobProof(child, job));

    await bodyOf(child.delete('/me'));

    expect(await sibling.list('/jobs')).toMatchObject([{ weekOf: NEXT_WEEK, status: 'open' }]);
  });

  test('their past weeks leave the parents’ phones', async () => {
    const { server, parent, child, job } = await childrenSharingJob();
    await server.runUntil('2027-01-12T09:00Z');
    const { cursor } = await parent.sync();

    await bodyOf(child.delete('/me'));

    expect((await parent.sync(cursor)).removed.jobWeeks).toEqual([`${job.id}:${THIS_WEEK}`]);
  });

  test('a job that was theirs alone goes', async () => {
    const { parent, child } = await childWithJob();

    await bodyOf(child.delete('/me'));

    expect(await parent.list('/jobs')).toEqual([]);
  });
});
