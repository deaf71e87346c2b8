import { randomUUID } from 'node:crypto';
import { jobWeekId } from '@duckrow/domain/jobs/plan';
import { childrenSharingJob, childWithJob, statusByWeek } from '../../../../../test/factories/jobs';
import { BINS, NEXT_WEEK, THIS_WEEK } from '../../../../../test/factories/rotas';
import { phoneOf } from '../../../../../test/phone/fake-phone';
import { familyOfTwo } from '../../../../../test/server/people';

async function offlinePhoneOf(person) {
  const phone = await phoneOf(person);
  phone.network.isOffline = true;
  return phone;
}

async function reconnect(phone) {
  phone.network.isOffline = false;
  await phone.client.catchUp();
}

async function queueProof(phone, job, weekOf) {
  await phone.client.outbox.add('sendProof', {
    id: randomUUID(),
    kind: 'job',
    itemId: job.id,
    childId: job.childId,
    weekOf,
    photoPath: await phone.takePhoto(),
    takenAt: phone.services.clock.now(),
  });
}

test('a job made offline looks as the server then makes it', async () => {
  const { parent, child } = await familyOfTwo();
  const phone = await offlinePhoneOf(parent);
  await phone.client.outbox.add('createJob', { id: randomUUID(), childId: child.id, ...BINS });
  const shownOffline = phone.shown('jobs');

  await reconnect(phone);

  expect((await parent.sync()).records.jobs).toEqual(shownOffline);
});

test.each([
  ['a new time', () => ({ weekday: 5, dueTime: '08:00' })],
  ['a pause', () => ({ pausedUntil: '2027-01-20' })],
  ['a swap of turns', ({ sibling }) => ({ childId: sibling.id })],
])('%s made offline changes the week as the server then does', async (_name, changesFor) => {
  const family = await childrenSharingJob();
  const phone = await offlinePhoneOf(family.parent);
  await phone.client.outbox.add('editJob', { id: family.job.id, changes: changesFor(family) });
  const shownOffline = phone.shown('jobWeeks');

  await reconnect(phone);

  expect((await family.parent.sync()).records.jobWeeks).toEqual(shownOffline);
});

test('next week can be excused offline before anyone has stored it', async () => {
  const { parent, job } = await childWithJob();
  const phone = await offlinePhoneOf(parent);
  const excuse = { id: jobWeekId(job.id, NEXT_WEEK), jobId: job.id, weekOf: NEXT_WEEK, excused: true };

  await phone.client.outbox.add('excuseJobWeek', excuse);

  expect(phone.shown('jobWeeks')).toContainEqual(expect.objectContaining(excuse));
});

test('a photo shows on a week that began while the phone was offline', async () => {
  const { server, child, job } = await childWithJob();
  const phone = await offlinePhoneOf(child);
  await server.runUntil('2027-01-12T09:00Z');

  await queueProof(phone, job, NEXT_WEEK);

  expect(phone.shown('jobWeeks')).toContainEqual(
    expect.objectContaining({ weekOf: NEXT_WEEK, status: 'submitted' }),
  );
});

test('a photo queued on Sunday and sent on Monday counts for the old week', async () => {
  const { server, parent, child, job } = await childWithJob();
  const phone = await offlinePhoneOf(child);
  await server.runUntil('2027-01-10T20:00Z');
  await queueProof(phone, job, THIS_WEEK);
  await server.runUntil('2027-01-11T08:00Z');

  await reconnect(phone);

  expect(await statusByWeek(parent)).toEqual({ [THIS_WEEK]: 'submitted', [NEXT_WEEK]: 'open' });
});
