import { runSweeps } from '@duckrow/backend/scheduled/schedule';
import { DAY } from '@duckrow/domain/time/instants';
import {
  childsPhone,
  offline,
  parentsPhone,
  queueBook,
  queueProof,
  queueTask,
  queueTaskEdit,
  reconnect,
  timesSent,
} from '../../../../test/factories/queued-writes';
import { addTask, childWithTask } from '../../../../test/factories/tasks';
import { bodyOf } from '../../../../test/server/people';

async function sweepDaysLater(server) {
  await server.runFor(2 * DAY);
  await runSweeps(server.runtime);
}

test('a photo taken offline still uploads after the app is killed and the cache folder emptied', async () => {
  const { phone, parent, task } = await offline(childsPhone(childWithTask));
  const proof = await queueProof(phone, task);

  phone.services.files.temporary.clear();
  await phone.restart();
  await reconnect(phone);

  expect(await parent.list('/submissions')).toMatchObject([{ id: proof.id, status: 'pending' }]);
});

test('a queued book outlasts a refresh, and is sent once', async () => {
  const { phone, parent, child } = await offline(childsPhone());
  const book = await queueBook(phone, child);
  await bodyOf(addTask(parent, child));
  const { intercept } = phone.network;
  phone.network.intercept = async (request, send) => (request === 'POST /books' ? { status: 503 } : send());

  await reconnect(phone);
  expect(phone.shown('tasks')).toHaveLength(1);
  expect(phone.shown('books')).toMatchObject([{ id: book.id }]);

  phone.network.intercept = intercept;
  await phone.client.catchUp();
  expect(await parent.list('/books')).toMatchObject([{ id: book.id }]);
});

test('a confirmed write leaves the phone, and its photo with it', async () => {
  const { phone, task } = await childsPhone(childWithTask);

  await queueProof(phone, task);
  await phone.client.catchUp();

  expect(phone.state().outbox).toEqual([]);
  expect(await phone.services.files.list()).toEqual([]);
});

test('a task never leaves the screen on its way from queued to confirmed', async () => {
  const { phone, child } = await parentsPhone();
  await queueTask(phone, child);
  const counts = new Set();
  phone.client.store.subscribe(() => counts.add(phone.shown('tasks').length));

  await phone.client.catchUp();

  expect([...counts]).toEqual([1]);
});

test('a photo whose answer was lost is neither uploaded nor counted twice', async () => {
  const { phone, parent, task } = await childsPhone(childWithTask);
  phone.network.loseNextAnswerTo('POST /submissions');

  await queueProof(phone, task);
  await phone.client.catchUp();
  await phone.client.catchUp();

  expect([timesSent(phone, 'POST /media'), timesSent(phone, 'POST /submissions')]).toEqual([1, 2]);
  expect(await parent.list('/submissions')).toHaveLength(1);
});

test('an edit whose answer was lost does not undo a later one', async () => {
  const { phone, parent, task } = await parentsPhone(childWithTask);
  phone.network.once(`PATCH /tasks/${task.id}`, async (send) => {
    await send();
    await bodyOf(parent.patch(`/tasks/${task.id}`, { title: 'Later' }));
    throw new Error('Network Error');
  });

  await queueTaskEdit(phone, task, { title: 'Earlier' });
  await phone.client.catchUp();
  await phone.client.catchUp();

  expect(phone.shown('tasks')).toMatchObject([{ title: 'Later' }]);
});

test('an upload that the server has swept goes again', async () => {
  const { phone, server, parent, task } = await childsPhone(childWithTask);
  phone.network.once('POST /submissions', async () => (phone.network.isOffline = true));
  await queueProof(phone, task);
  await phone.client.catchUp();
  await sweepDaysLater(server);

  await reconnect(phone);

  expect(timesSent(phone, 'POST /media')).toBe(2);
  expect(await parent.list('/submissions')).toHaveLength(1);
});

test('an upload goes again if it was swept while the app slept in the middle of sending', async () => {
  const { phone, server, parent, task } = await childsPhone(childWithTask);
  phone.network.once('POST /submissions', (send) => sweepDaysLater(server).then(send));

  await queueProof(phone, task);
  await phone.client.catchUp();
  await phone.client.catchUp();

  expect(await parent.list('/submissions')).toHaveLength(1);
});

test('2,000 queued edits all arrive, in order', async () => {
  const { phone, parent, task } = await offline(parentsPhone(childWithTask));
  for (let number = 1; number <= 2000; number += 1)
    await queueTaskEdit(phone, task, { title: `Edit ${number}` });

  await phone.restart();
  await reconnect(phone);

  expect(timesSent(phone, `PATCH /tasks/${task.id}`)).toBe(2000);
  expect(await parent.list('/tasks')).toMatchObject([{ title: 'Edit 2000' }]);
});

describe('on a full phone', () => {
  test('saving fails, and nothing is shown as saved', async () => {
    const { phone, child } = await parentsPhone();
    phone.services.storage.isFull = true;

    await expect(queueTask(phone, child)).rejects.toThrow('The disk is full');

    expect(phone.shown('tasks')).toEqual([]);
  });

  test('a failed save that iOS kept in memory does not turn up later', async () => {
    const { phone, child } = await parentsPhone();
    const { storage } = phone.services;
    jest.spyOn(storage, 'setItem').mockImplementationOnce(async (key, value) => {
      storage.rows.set(key, value);
      throw new Error('Failed to write manifest file.');
    });
    await expect(queueTask(phone, child)).rejects.toThrow();

    await phone.restart();

    expect(phone.shown('tasks')).toEqual([]);
  });

  test('what was queued before is still sent', async () => {
    const { phone, parent, task } = await offline(childsPhone(childWithTask));
    await queueProof(phone, task);
    phone.services.storage.isFull = true;

    await phone.restart();
    await reconnect(phone);

    expect(await parent.list('/submissions')).toHaveLength(1);
  });
});
