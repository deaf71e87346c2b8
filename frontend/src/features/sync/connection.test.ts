import { HOUR, SECOND } from '@duckrow/domain/time/instants';
import {
  childsPhone,
  offline,
  parentsPhone,
  queueTask,
  queueTaskEdit,
  timesSent,
} from '../../../../test/factories/queued-writes';
import { addTask, childWithTask } from '../../../../test/factories/tasks';
import { eventually } from '../../../../test/operations/eventually';
import { phoneOf } from '../../../../test/phone/fake-phone';
import { fakeTheTimers } from '../../../../test/phone/fake-timers';
import { bodyOf } from '../../../../test/server/people';

/** A phone whose every request is answered at once, with the status that `statusOf` gives for its number. */
async function phoneAnswered(statusOf) {
  const family = await parentsPhone(childWithTask);
  const { network } = family.phone;
  fakeTheTimers();
  network.requests.length = 0;
  network.intercept = async () => ({ status: statusOf(network.requests.length) });
  return family;
}

test('an open app sees another phone’s change without being asked', async () => {
  const { phone, parent, child } = await childsPhone();
  await phone.client.setOnScreen(true);

  await queueTask(await phoneOf(parent), child);

  await eventually(() => expect(phone.shown('tasks')).toMatchObject([{ title: 'Feed the cat' }]));
});

test('an open app finds out by itself that the connection is back', async () => {
  const { phone, parent, child } = await offline(childsPhone());
  await phone.client.setOnScreen(true);
  await bodyOf(addTask(parent, child));
  expect(phone.state().isOffline).toBe(true);

  phone.network.isOffline = false;

  await eventually(() => expect(phone.shown('tasks')).toHaveLength(1));
  expect(phone.state().isOffline).toBe(false);
});

test('a failing write is tried less and less often, and never dropped', async () => {
  const { phone, child } = await phoneAnswered(() => 503);

  await queueTask(phone, child);
  await jest.advanceTimersByTimeAsync(HOUR);

  expect(timesSent(phone, 'POST /tasks')).toBeGreaterThan(60);
  expect(timesSent(phone, 'POST /tasks')).toBeLessThan(90);
  expect(phone.state()).toMatchObject({ isSendingStalled: true, outbox: [{ state: 'waiting' }] });
});

test('a new write does not cut the wait short', async () => {
  const { phone, child } = await phoneAnswered(() => 429);
  await queueTask(phone, child);
  await jest.advanceTimersByTimeAsync(0);

  await queueTask(phone, child);
  await jest.advanceTimersByTimeAsync(0);

  expect(timesSent(phone, 'POST /tasks')).toBe(1);
});

test('the wait stays short while every other request gets through', async () => {
  const { phone, task } = await phoneAnswered((number) => (number % 2 === 0 ? 204 : 503));
  for (let number = 1; number <= 10; number += 1)
    await queueTaskEdit(phone, task, { title: `Edit ${number}` });

  await jest.advanceTimersByTimeAsync(10 * SECOND);

  expect(phone.state().outbox.filter((write) => write.state === 'waiting')).toEqual([]);
});

test('a connection that has been closed starts no more retries', async () => {
  const { phone, child } = await phoneAnswered(() => 503);
  await queueTask(phone, child);
  const { connection } = phone.client.session;
  await phone.client.close();

  await connection.catchUp();

  expect(jest.getTimerCount()).toBe(0);
});
