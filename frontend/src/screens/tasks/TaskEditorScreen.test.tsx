import { screen, waitFor } from '@testing-library/react-native';
import {
  addTasks,
  childWithSixTasks,
  childWithTask,
  sendProof,
  submitAndApprove,
} from '../../../../test/factories/tasks';
import { openAppAs, press, type } from '../../../../test/phone/render-app';
import { familyOfFour, familyOfTwo } from '../../../../test/server/people';

async function startTask(title) {
  await press('Add');
  await press('Task');
  await type('Task', title);
  await type('Reward', 'Pancakes');
}

test('a task can be set for several children at once', async () => {
  const { parent, child, sibling } = await familyOfFour();
  await openAppAs(parent);
  await startTask('Rake the leaves');

  await press('Mia', 'checkbox');
  await press('Leo', 'checkbox');
  await press('Save task');

  await waitFor(async () =>
    expect(await parent.list('/tasks')).toMatchObject([{ childId: child.id }, { childId: sibling.id }]),
  );
});

test('a seventh task is refused in the editor, which keeps its text', async () => {
  const { parent } = await childWithSixTasks();
  await openAppAs(parent);
  await startTask('One too many');

  await press('Save task');

  expect(await screen.findByText(/at most 6 tasks/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('One too many')).toBeOnTheScreen();
});

test('a seventh task made offline comes back with the limit message and its text', async () => {
  const { parent, child } = await familyOfTwo();
  const phone = await openAppAs(parent);
  phone.network.isOffline = true;
  await startTask('One too many');
  await press('Save task');
  await addTasks(parent, child, 6);

  phone.network.isOffline = false;
  phone.services.system.connectionChanges.tell(true);
  await press(/Couldn’t send 1 change/);

  expect(await screen.findByText('One too many · Pancakes')).toBeOnTheScreen();
  expect(screen.getByText(/^A child can have at most 6 tasks/)).toBeOnTheScreen();
});

test('going back from a half-filled form asks first', async () => {
  const { parent } = await familyOfTwo();
  await openAppAs(parent);
  await startTask('Rake the leaves');

  await press('Back');
  await press('Stay');

  expect(await screen.findByDisplayValue('Rake the leaves')).toBeOnTheScreen();
});

test('approved work can be assigned again without typing', async () => {
  const { parent, child, task } = await childWithTask();
  await submitAndApprove(parent, child, task);
  await openAppAs(parent);

  await press('Approved work');
  await press('Assign again');
  await press('Save task');

  await waitFor(async () =>
    expect(await child.list('/tasks')).toContainEqual(
      expect.objectContaining({ title: task.title, status: 'open' }),
    ),
  );
});

test('a child who is removed while the editor is open is no longer picked', async () => {
  const { parent, sibling } = await familyOfFour();
  const phone = await openAppAs(parent);
  await startTask('Rake the leaves');
  await press('Leo', 'checkbox');
  await parent.delete(`/members/${sibling.id}`);
  await waitFor(() => expect(phone.shown('members')).toHaveLength(3));

  await press('Save task');

  expect(await screen.findByText('Pick at least 1.')).toBeOnTheScreen();
});

test('a photo that arrives during an edit puts the reward back, and the title is still saved', async () => {
  const { parent, child, task } = await childWithTask();
  await openAppAs(parent);
  await press(/Tidy your room/);
  await press('More');
  await press('Edit');
  await type('Task', 'Tidy the attic');
  await type('Reward', 'A raisin');
  await sendProof(child, task);
  await screen.findByDisplayValue('Ice cream');

  await press('Save task');

  await waitFor(async () => expect(await child.list('/tasks')).toMatchObject([{ title: 'Tidy the attic' }]));
});
