import { WEEKDAYS } from '@duckrow/domain/time/dates';
import { HOUR } from '@duckrow/domain/time/instants';
import { childWithJob, editJob } from '../../../../test/factories/jobs';
import { addReminder } from '../../../../test/factories/planner';
import { NEXT_WEEK, THIS_WEEK } from '../../../../test/factories/rotas';
import { addTask } from '../../../../test/factories/tasks';
import { phoneOf } from '../../../../test/phone/fake-phone';
import { bodyOf } from '../../../../test/server/people';

const REPORT = 'PUT /schedule-report';
const FIRST_WARNING = '2027-01-09T15:00Z';
const SECOND_WARNING = '2027-01-16T15:00Z';
const THIRD_WARNING = '2027-01-23T15:00Z';

async function phoneWithJob() {
  const family = await childWithJob();
  return { ...family, phone: await phoneOf(family.child) };
}

/** Runs the server through these times, and gives the weeks that it pushed a warning for. */
async function weeksPushedAt(child, ...times) {
  for (const time of times) {
    await child.server.runUntil(time);
    await child.pushes();
  }
  return (await child.pushes()).flatMap(({ link }) => link.weekOf ?? []);
}

test('the server pushes only the warning that lies beyond the phone’s schedule', async () => {
  const { child } = await phoneWithJob();

  expect(await weeksPushedAt(child, FIRST_WARNING, SECOND_WARNING, THIRD_WARNING)).toEqual(['2027-01-18']);
});

test('the server does not push a warning that the phone has scheduled since', async () => {
  const { server, child, phone } = await phoneWithJob();

  await server.runUntil('2027-01-12T09:00Z');
  await phone.client.catchUp();

  expect(await weeksPushedAt(child, THIRD_WARNING)).toEqual([]);
});

test('the server does not push the warning of an edited job that the phone has caught up with', async () => {
  const { parent, child, job, phone } = await phoneWithJob();

  await bodyOf(editJob(parent, job, { title: 'Recycling' }));
  await phone.client.catchUp();

  expect(await weeksPushedAt(child, FIRST_WARNING)).toEqual([]);
});

test('the server pushes the warning once the phone is no longer allowed to notify', async () => {
  const { child, phone } = await phoneWithJob();

  phone.services.notifications.isDenied = true;
  await phone.client.catchUp();

  expect(await weeksPushedAt(child, FIRST_WARNING)).toEqual([THIS_WEEK]);
});

test('the server pushes a warning that reminders have crowded off the phone', async () => {
  const { parent, child, phone } = await phoneWithJob();

  for (let count = 0; count < 10; count += 1)
    await bodyOf(addReminder(parent, child, { weekdays: WEEKDAYS }));
  await phone.client.catchUp();

  expect(await weeksPushedAt(child, FIRST_WARNING, SECOND_WARNING)).toEqual([NEXT_WEEK]);
});

test('a change that touches no warning is not reported', async () => {
  const { server, parent, child, phone } = await phoneWithJob();

  await server.runFor(HOUR);
  await bodyOf(addTask(parent, child));
  await phone.client.catchUp();

  expect(phone.network.requests.filter((request) => request === REPORT)).toHaveLength(1);
});

test('a report that fails is sent again', async () => {
  const { child, phone } = await phoneWithJob();
  phone.services.notifications.isDenied = true;
  phone.network.answerNext(REPORT, 503);

  await phone.client.catchUp();

  expect(await weeksPushedAt(child, FIRST_WARNING)).toEqual([THIS_WEEK]);
});
