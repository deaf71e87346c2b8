import {
  offline,
  parentsPhone,
  queueTask,
  queueTaskEdit,
  reconnect,
} from '../../../test/factories/queued-writes';
import { childWithSixTasks, childWithTask } from '../../../test/factories/tasks';
import { bodyOf } from '../../../test/server/people';
import { deleteRecord } from './delete-record';

const deleteTask = (phone, task) => deleteRecord(phone.client, '/tasks', task.id);

test('a deletion asked for offline fails, and is not sent later', async () => {
  const { phone, parent, task } = await offline(parentsPhone(childWithTask));

  await expect(deleteTask(phone, task)).rejects.toMatchObject({ code: 'unreachable' });
  await reconnect(phone);

  expect(await parent.list('/tasks')).toEqual([task]);
});

test('deleting what someone else has just deleted succeeds', async () => {
  const { phone, parent, task } = await parentsPhone(childWithTask);
  await bodyOf(parent.delete(`/tasks/${task.id}`));

  await deleteTask(phone, task);

  expect(phone.shown('tasks')).toEqual([]);
});

test('a task deleted while its create is on its way stays deleted', async () => {
  const { phone, parent, child } = await parentsPhone();

  await deleteTask(phone, await queueTask(phone, child));
  await phone.client.catchUp();

  expect(phone.shown('tasks')).toEqual([]);
  expect(await parent.list('/tasks')).toEqual([]);
});

test('a task is not reported as deleted while its create may yet arrive', async () => {
  const { phone, child } = await parentsPhone();
  phone.network.intercept = async (request, send) => (request === 'POST /tasks' ? { status: 504 } : send());

  await expect(deleteTask(phone, await queueTask(phone, child))).rejects.toMatchObject({
    code: 'unreachable',
  });

  expect(phone.shown('tasks')).toHaveLength(1);
});

test('deleting a task that the server refuses drops its create and its edits', async () => {
  const { phone, child } = await parentsPhone(childWithSixTasks);
  const seventh = await queueTask(phone, child);
  await queueTaskEdit(phone, seventh, { title: 'Feed the fish' });

  await deleteTask(phone, seventh);

  expect(phone.state().outbox).toEqual([]);
});
