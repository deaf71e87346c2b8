import {
  childrenSharingJob,
  childWithJob,
  editJob,
  sendJobProof,
  statusByWeek,
} from '../../../../test/factories/jobs';
import { NEXT_WEEK, THIS_WEEK } from '../../../../test/factories/rotas';
import { approve, decline, undo } from '../../../../test/factories/tasks';
import { bodyOf } from '../../../../test/server/people';

test('the job shows the photo that was sent for this week', async () => {
  const { parent, child, job } = await childWithJob();

  const { photoPath } = await bodyOf(sendJobProof(child, job));

  expect(await parent.list('/jobs')).toMatchObject([{ status: 'submitted', photoPath }]);
});

test('a second photo is refused while one waits', async () => {
  const { child, job } = await childWithJob();
  await sendJobProof(child, job);

  expect((await sendJobProof(child, job)).body.error.code).toBe('proof-not-wanted');
});

test('a declined week takes a second try', async () => {
  const { parent, child, job } = await childWithJob();
  await decline(parent, await bodyOf(sendJobProof(child, job)));

  expect(await bodyOf(sendJobProof(child, job))).toMatchObject({ tryNumber: 2, status: 'pending' });
});

test('undoing a verdict puts the week back to submitted', async () => {
  const { parent, child, job } = await childWithJob();
  const submission = await bodyOf(approve(parent, await bodyOf(sendJobProof(child, job))));

  await undo(parent, submission);

  expect(await statusByWeek(child)).toEqual({ [THIS_WEEK]: 'submitted' });
});

test('a photo sent on Sunday and approved on Monday approves last week and leaves this one open', async () => {
  const { server, parent, child, job } = await childWithJob();
  await server.runUntil('2027-01-10T21:00Z');
  const submission = await bodyOf(sendJobProof(child, job));
  await server.runUntil('2027-01-11T08:00Z');

  await approve(parent, submission);

  expect(await statusByWeek(child)).toEqual({ [THIS_WEEK]: 'approved', [NEXT_WEEK]: 'open' });
});

test('a photo taken on Sunday and uploaded on Monday counts for last week', async () => {
  const { server, child, job } = await childWithJob();
  await server.runUntil('2027-01-11T08:00Z');

  await sendJobProof(child, job, { takenAt: '2027-01-10T17:00:00Z' });

  expect(await statusByWeek(child)).toEqual({ [THIS_WEEK]: 'submitted', [NEXT_WEEK]: 'open' });
});

test('a photo sent on Sunday for Monday morning survives the reset', async () => {
  const { server, child, job } = await childWithJob({ weekday: 1, dueTime: '07:00', warnHours: 13 });
  await server.runUntil('2027-01-10T19:00Z');
  await sendJobProof(child, job);

  await server.runUntil('2027-01-11T00:00Z');

  expect(await statusByWeek(child)).toEqual({ [NEXT_WEEK]: 'submitted' });
});

test('a photo that waited half a year in an outbox reaches the queue', async () => {
  const { server, parent, child, job } = await childWithJob();
  server.jumpTo('2027-07-07T09:00Z');

  await sendJobProof(child, job);

  expect(await parent.list('/submissions')).toMatchObject([{ weekOf: THIS_WEEK, status: 'pending' }]);
});

test('an old week stays listed after its verdict, so that the child sees it', async () => {
  const { server, parent, child, job } = await childWithJob();
  const submission = await bodyOf(sendJobProof(child, job));
  server.jumpTo('2027-07-07T09:00Z');

  await approve(parent, submission);

  expect(await statusByWeek(child)).toMatchObject({ [THIS_WEEK]: 'approved' });
});

test('a queued photo is accepted for a week that has since been paused', async () => {
  const { parent, child, job } = await childWithJob();
  await bodyOf(editJob(parent, job, { pausedUntil: '2027-02-01' }));

  expect((await sendJobProof(child, job)).status).toBe(201);
});

test('a queued photo is refused, with the reason, for a week that has gone to a sibling', async () => {
  const { parent, child, sibling, job } = await childrenSharingJob();
  await editJob(parent, job, { childIds: [sibling.id] });

  const response = await sendJobProof(child, job);

  expect(response).toMatchObject({ status: 403, body: { error: { code: 'not-your-turn' } } });
});

test('a child who has left the turns can still send last week’s photo', async () => {
  const { server, parent, child, sibling, job } = await childrenSharingJob();
  await server.runUntil('2027-01-11T08:00Z');
  await bodyOf(editJob(parent, job, { childIds: [sibling.id] }));

  expect((await sendJobProof(child, job)).status).toBe(201);
});

test.each([
  ['2026-12-28', 'no-such-week'],
  ['2027-01-18', 'no-such-week'],
  ['2027-01-05', 'not-a-monday'],
])('a photo for the week of %s is refused as %s', async (weekOf, code) => {
  const { child, job } = await childWithJob();

  expect((await sendJobProof(child, job, { weekOf })).body.error.code).toBe(code);
});

test('a photo wakes the closed app of a parent who hears the child’s warnings', async () => {
  const { server, parent, child, job } = await childWithJob();
  await parent.patch(`/members/${parent.id}`, { hearsChildren: true });

  await sendJobProof(child, job);

  await server.runFor(0);
  expect(server.runtime.pushSender.sentTo(parent.pushToken).map(({ alert }) => alert)).toContain(null);
});
