import {
  childsPhone,
  offline,
  parentsPhone,
  queueBook,
  queueProof,
  queueTask,
  queueTaskEdit,
  reconnect,
} from '../../../../test/factories/queued-writes';
import { childWithSixTasks, childWithTask } from '../../../../test/factories/tasks';
import { bodyOf } from '../../../../test/server/people';

async function refusedSeventhTask() {
  const family = await offline(parentsPhone(childWithSixTasks));
  const seventh = await queueTask(family.phone, family.child);
  await family.phone.restart();
  await reconnect(family.phone);
  return { ...family, seventh, refused: family.phone.state().outbox[0] };
}

async function photoRefusedByProxy() {
  const family = await childsPhone(childWithTask);
  family.phone.network.answerNext('POST /media', 413, '<h1>Request Entity Too Large</h1>');
  await queueProof(family.phone, family.task);
  await family.phone.client.catchUp();
  return family;
}

test('a seventh task made offline comes back refused, with its text', async () => {
  const { phone, refused } = await refusedSeventhTask();

  expect(refused).toMatchObject({
    state: 'refused',
    reason: 'task-limit',
    words: ['Feed the cat', 'A comic'],
  });
  expect(phone.shown('tasks')).toHaveLength(6);
});

test('a refusal outlasts a restart', async () => {
  const { phone, refused } = await refusedSeventhTask();

  await phone.restart();

  expect(phone.state().outbox).toEqual([refused]);
});

test('a refused write holds up only what depends on it', async () => {
  const { phone, seventh, tasks } = await refusedSeventhTask();

  await queueTaskEdit(phone, seventh, { title: 'Held up' });
  await queueTaskEdit(phone, tasks[0], { title: 'Goes through' });
  await phone.client.catchUp();

  expect(phone.state().outbox).toMatchObject([
    { state: 'refused' },
    { state: 'waiting', words: ['Held up'] },
  ]);
  expect(phone.state().confirmed.tasks.get(tasks[0].id).title).toBe('Goes through');
});

test('a retry sends the write, and then what it held up', async () => {
  const { phone, parent, seventh, refused, tasks } = await refusedSeventhTask();
  await queueTaskEdit(phone, seventh, { title: 'Feed the fish' });
  await bodyOf(parent.delete(`/tasks/${tasks[0].id}`));

  await phone.client.outbox.retry(refused);
  await phone.client.catchUp();

  expect(await parent.list('/tasks')).toContainEqual(
    expect.objectContaining({ id: seventh.id, title: 'Feed the fish' }),
  );
});

test('a proxy’s 413 page shows as the size error, and the photo is kept', async () => {
  const { phone } = await photoRefusedByProxy();

  expect(phone.state().outbox).toMatchObject([{ state: 'refused', reason: 'file-too-large' }]);
  expect(await phone.services.files.list()).toHaveLength(1);
});

test('later writes still go after a proxy’s 413', async () => {
  const { phone, child } = await photoRefusedByProxy();

  await queueBook(phone, child);
  await phone.client.catchUp();

  expect(await child.list('/books')).toHaveLength(1);
});

test('discarding takes a write and its photo off the phone', async () => {
  const { phone } = await photoRefusedByProxy();

  await phone.client.outbox.remove(phone.state().outbox);

  expect(await phone.services.files.list()).toEqual([]);
  await phone.restart();
  expect(phone.state().outbox).toEqual([]);
});

test('an edit does not bring back a task that was deleted meanwhile', async () => {
  const { phone, parent, task } = await parentsPhone(childWithTask);
  await bodyOf(parent.delete(`/tasks/${task.id}`));

  await queueTaskEdit(phone, task, { title: 'Too late' });
  await phone.client.catchUp();

  expect(phone.shown('tasks')).toEqual([]);
  expect(phone.state().outbox).toMatchObject([{ reason: 'not-found', words: ['Too late'] }]);
});

test('a write whose photo has gone from the phone says so', async () => {
  const { phone, task } = await offline(childsPhone(childWithTask));
  await queueProof(phone, task);
  phone.services.files.kept.clear();

  await phone.restart();
  await reconnect(phone);

  expect(phone.state().outbox).toMatchObject([{ state: 'refused', reason: 'file-lost' }]);
});
