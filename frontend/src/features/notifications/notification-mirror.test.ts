import { randomUUID } from 'node:crypto';
import { childWithJob, sendJobProof } from '../../../../test/factories/jobs';
import { addDeadline, addReminder } from '../../../../test/factories/planner';
import { NEXT_WEEK, THIS_WEEK } from '../../../../test/factories/rotas';
import { phoneOf } from '../../../../test/phone/fake-phone';
import { bodyOf, familyOfTwo } from '../../../../test/server/people';

const scheduledOn = (phone) => phone.services.notifications.listScheduled();
const warnedWeeksOn = async (phone) => (await scheduledOn(phone)).map(({ link }) => link.weekOf);

test('signing in schedules the coming warnings', async () => {
  const { child } = await childWithJob();

  expect(await warnedWeeksOn(await phoneOf(child))).toEqual([THIS_WEEK, NEXT_WEEK]);
});

test('proof cancels that week’s warning only', async () => {
  const { child, job } = await childWithJob();
  const phone = await phoneOf(child);

  await bodyOf(sendJobProof(child, job));
  await phone.client.catchUp();

  expect(await warnedWeeksOn(phone)).toEqual([NEXT_WEEK]);
});

test('proof that is still in the outbox cancels the warning too', async () => {
  const { server, child, job } = await childWithJob();
  const phone = await phoneOf(child);
  phone.network.isOffline = true;

  await phone.client.outbox.add('sendProof', {
    id: randomUUID(),
    kind: 'job',
    itemId: job.id,
    weekOf: THIS_WEEK,
    childId: child.id,
    photoPath: await phone.takePhoto(),
    takenAt: server.now(),
  });
  await phone.client.catchUp();

  expect(await warnedWeeksOn(phone)).toEqual([NEXT_WEEK]);
});

test('marking an assignment done cancels its alert', async () => {
  const { child } = await familyOfTwo();
  const essay = await bodyOf(addDeadline(child, child, { type: 'assignment', title: 'Essay' }));
  const fractions = await bodyOf(addDeadline(child, child));
  const phone = await phoneOf(child);

  await bodyOf(child.patch(`/deadlines/${essay.id}`, { done: true }));
  await phone.client.catchUp();

  expect(await scheduledOn(phone)).toMatchObject([{ link: { id: fractions.id } }]);
});

test('opening the app and a sync at the same moment leave one notification each', async () => {
  const { parent, child } = await familyOfTwo();
  const phone = await phoneOf(child);
  await bodyOf(addReminder(parent, child));

  await Promise.all([phone.client.setOnScreen(true), phone.client.catchUp()]);

  expect(await scheduledOn(phone)).toMatchObject([
    { fireAt: '2027-01-11T17:00:00.000Z' },
    { fireAt: '2027-01-18T17:00:00.000Z' },
  ]);
});

test('opening the app arms each notification again, once', async () => {
  const phone = await phoneOf((await childWithJob()).child);
  const schedule = jest.spyOn(phone.services.notifications, 'schedule');

  await phone.client.catchUp();

  expect(schedule.mock.calls.flat()).toEqual(await scheduledOn(phone));
});

test('switching a topic off cancels its notifications, even offline', async () => {
  const { child } = await childWithJob();
  const phone = await phoneOf(child);
  phone.network.isOffline = true;

  await phone.client.outbox.add('editMember', { id: child.id, changes: { mutedTopics: ['jobs'] } });
  await phone.client.catchUp();

  expect(await scheduledOn(phone)).toEqual([]);
});

test('signing out clears the notifications', async () => {
  const phone = await phoneOf((await childWithJob()).child);

  await phone.client.session.signOut();

  expect(await scheduledOn(phone)).toEqual([]);
});
