import { randomUUID } from 'node:crypto';
import { addTask, childWithSixTasks, childWithTask } from '../../../../test/factories/tasks';
import { bodyOf, familyOfFour, foundFamily } from '../../../../test/server/people';

describe('a create that is sent again', () => {
  test('answers with the record as it now is', async () => {
    const { parent, child, task } = await childWithTask();
    const edited = await bodyOf(parent.patch(`/tasks/${task.id}`, { title: 'Feed the cat' }));

    const response = await addTask(parent, child, { id: task.id });

    expect(response).toMatchObject({ status: 200, body: edited });
  });

  test('is answered before any rule is checked', async () => {
    const { parent, child, tasks } = await childWithSixTasks();

    expect((await addTask(parent, child, { id: tasks[5].id })).status).toBe(200);
  });

  test('sends no second push', async () => {
    const { parent, child, task } = await childWithTask();

    await bodyOf(addTask(parent, child, { id: task.id }));

    expect(await child.pushes()).toHaveLength(1);
  });

  test('is known by its id in capitals too', async () => {
    const { parent, child, task } = await childWithTask();

    await bodyOf(addTask(parent, child, { id: task.id.toUpperCase() }));

    expect(await parent.list('/tasks')).toEqual([task]);
  });

  test('answers 204 once the record has been deleted', async () => {
    const { parent, child, task } = await childWithTask();
    await bodyOf(parent.delete(`/tasks/${task.id}`));

    expect((await addTask(parent, child, { id: task.id })).status).toBe(204);
  });

  test('shows a sibling nothing', async () => {
    const { child, sibling, task } = await childWithTask(familyOfFour);

    expect((await addTask(sibling, child, { id: task.id })).status).toBe(403);
  });

  test('shows another family nothing', async () => {
    const { server, child, task } = await childWithTask();

    expect((await addTask(await foundFamily(server), child, { id: task.id })).status).toBe(403);
  });
});

describe('an Idempotency-Key', () => {
  const key = randomUUID();
  const rename = (parent, task, title, editKey = randomUUID()) =>
    parent.patch(`/tasks/${task.id}`, { title }).set('Idempotency-Key', editKey);

  test('keeps a repeated edit from undoing a later one', async () => {
    const { parent, otherParent, task } = await childWithTask(familyOfFour);
    await bodyOf(rename(parent, task, 'Feed the cat', key));
    await bodyOf(rename(otherParent, task, 'Walk the dog'));

    await rename(parent, task, 'Feed the cat', key).expect(204);

    expect(await parent.list('/tasks')).toMatchObject([{ title: 'Walk the dog' }]);
  });

  test('is not used up by a refused edit', async () => {
    const { parent, task } = await childWithTask();
    await rename(parent, task, '', key).expect(400);

    expect(await bodyOf(rename(parent, task, 'Feed the cat', key))).toMatchObject({ title: 'Feed the cat' });
  });

  test('belongs to one member', async () => {
    const { parent, otherParent, task } = await childWithTask(familyOfFour);
    await bodyOf(rename(parent, task, 'Feed the cat', key));

    expect(await bodyOf(rename(otherParent, task, 'Walk the dog', key))).toMatchObject({
      title: 'Walk the dog',
    });
  });

  test('must be a UUID', async () => {
    const { parent, task } = await childWithTask();

    expect((await rename(parent, task, 'Feed the cat', 'first')).status).toBe(400);
  });
});
