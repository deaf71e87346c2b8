import { expect, test } from '../browser/fixtures';
import { addTask, addTasks, sendProof } from '../factories/tasks';

async function sendPhoto(phone, title = 'Tidy your room') {
  await phone.row(title).click();
  await phone.givePhoto('Take a photo');
  await phone.tap('Send');
}

test('check 2: Add task is disabled at six tasks, with the limit message', async ({
  parent,
  child,
  openPhone,
}) => {
  await addTasks(parent, child, 6);
  const mum = await openPhone(parent);

  await mum.tap('Tasks');

  await expect(mum.button('Add task')).toBeDisabled();
  await expect(mum.text(/at most 6 tasks/)).toBeVisible();
});

test('check 3: a photo reaches the parent by push and in the queue, and approving it approves the task', async ({
  parent,
  child,
  openPhone,
}) => {
  await addTask(parent, child);
  const [mum, mia] = await Promise.all([openPhone(parent), openPhone(child)]);

  await sendPhoto(mia);
  await expect.poll(() => mum.pushes()).toMatchObject([{ title: 'Mia sent a photo' }]);
  await mum.tap('Approval queue');
  await mum.row('Mia · Task · today 09:00').click();
  await mum.tap('Approve');

  await expect(mia.text('Approved')).toBeVisible();
});

test('a task is set, sent, declined, sent again and approved', async ({ parent, child, openPhone }) => {
  const [mum, mia] = await Promise.all([openPhone(parent), openPhone(child)]);
  await mum.tap('Tasks');
  await mum.tap('Add task');
  await mum.fill({ Task: 'Brush the dog', Reward: 'Ice cream' });
  await mum.tap('Save task');

  await sendPhoto(mia, 'Brush the dog');
  await mum.row('Brush the dog').click();
  await mum.tap('Review');
  await mum.tap('Decline');
  await mum.fill({ 'Comment (optional)': 'You missed his tail!' });
  await mum.page.getByRole('dialog').getByRole('button', { name: 'Decline' }).click();

  await expect(mia.text(/Mum asks you to try again.*\n“You missed his tail!”/)).toBeVisible();
  await mia.givePhoto('Take a photo');
  await mia.tap('Send');
  await mum.tap('Next photo');
  await expect(mum.text('You said: “You missed his tail!”')).toBeVisible();
  await mum.tap('Approve');

  await expect(mia.text('Earned')).toBeVisible();
});

test('a photo sent offline outlasts a restart and arrives after reconnecting', async ({
  parent,
  child,
  openPhone,
}) => {
  await addTask(parent, child);
  const [mum, mia] = await Promise.all([openPhone(parent), openPhone(child)]);
  await mia.goOffline();
  await sendPhoto(mia);
  await expect(mia.text('Waiting to upload')).toBeVisible();

  await mia.page.reload();
  await expect(mia.text(/1 change is saved here/)).toBeVisible();
  await mia.goOnline();

  await expect(mum.text('1 photo')).toBeVisible();
});

test('the gallery is offered when the camera is denied', async ({ parent, child, openPhone }) => {
  await addTask(parent, child);
  const mia = await openPhone(child, { deny: 'camera' });

  await mia.tap('Take a photo');
  await expect(mia.text('The camera is switched off')).toBeVisible();
  await mia.givePhoto('Choose from gallery');

  await expect(mia.button('Send')).toBeVisible();
});

test('a child goes from Home to a sent photo in two taps', async ({ parent, child, openPhone }) => {
  await addTask(parent, child);
  const mia = await openPhone(child);

  await mia.givePhoto('Take a photo');
  await mia.tap('Send');

  await expect(mia.text('Sent')).toBeVisible();
});

test('a parent approves five waiting photos, oldest first, in six taps from Home', async ({
  server,
  parent,
  child,
  openPhone,
}) => {
  const tasks = await addTasks(parent, child, 5);
  for (const task of tasks) {
    await sendProof(child, task);
    await server.runFor(60_000);
  }
  const mum = await openPhone(parent);

  await mum.tap('Review');
  for (const { title } of tasks) {
    await expect(mum.text(title)).toBeVisible();
    await mum.tap('Approve');
  }

  await expect(mum.text('No photos are waiting.')).toBeVisible();
});

test('a photo under review opens full screen and zooms', async ({ parent, child, openPhone }) => {
  await sendProof(child, (await addTask(parent, child)).body);
  const mum = await openPhone(parent);
  await mum.tap('Review');
  await mum.tap('Open the photo: Tidy your room');

  await mum.tap('Zoom');

  const photo = mum.page.getByRole('img', { name: 'Tidy your room' });
  await expect.poll(async () => (await photo.boundingBox()).width).toBeGreaterThan(2 * 390);
});
