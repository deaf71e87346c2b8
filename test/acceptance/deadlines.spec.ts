import { expect, test } from '../browser/fixtures';
import { addDeadline } from '../factories/planner';
import { joinAsChild } from '../server/people';

async function startDeadline(phone) {
  await phone.tap('Assignments and tests');
  await phone.tap('Add assignment or test');
  await phone.fill({ Subject: 'Maths', Title: 'Fractions' });
}

async function openDeadline(phone) {
  await phone.tap('Assignments and tests');
  await phone.row('Fractions').click();
}

async function alertTimes(phone) {
  const scheduled = await phone.scheduledNotifications();
  return scheduled.filter(({ link }) => link?.kind === 'deadline').map(({ fireAt }) => fireAt);
}

test('check 5: a test due in 2 days, with alerts 1 week and 1 day before, schedules only the 1-day alert', async ({
  child,
  openPhone,
}) => {
  const mia = await openPhone(child);
  await startDeadline(mia);
  await mia.choice('Test').click();
  await mia.pick('Due date', '2027-01-09');
  await mia.pick('Time', '10:00');
  await mia.choice('1 week before').check();
  await mia.choice('1 day before').check();

  await mia.tap('Save');

  await expect
    .poll(() => child.list('/deadlines'))
    .toMatchObject([{ type: 'test', offsetsMin: [10080, 1440] }]);
  await expect.poll(() => alertTimes(mia)).toEqual(['2027-01-08T10:00:00.000Z']);
});

test('a parent’s assignment reaches the chosen child with its custom reminder', async ({
  parent,
  child,
  openPhone,
}) => {
  await joinAsChild(parent, 'Leo');
  const mum = await openPhone(parent);
  await startDeadline(mum);
  await mum.choice('Mia').click();
  await mum.tap('Custom reminder');
  await mum.fill({ 'How long before?': '5' });
  await mum.tap('Add reminder');

  await mum.tap('Save');

  await expect
    .poll(() => child.list('/deadlines'))
    .toMatchObject([{ type: 'assignment', offsetsMin: [1440, 300] }]);
});

test('a new deadline is refused until its time is in the future', async ({ child, openPhone }) => {
  const mia = await openPhone(child);
  await startDeadline(mia);
  await mia.pick('Due date', '2027-01-07');
  await mia.pick('Time', '08:00');

  await mia.tap('Save');
  await expect(mia.text(/That time has passed/)).toBeVisible();

  await mia.pick('Due date', '2027-01-08');
  await expect(mia.text(/That time has passed/)).toBeHidden();
});

test('the list is in order of due date', async ({ parent, child, openPhone }) => {
  await addDeadline(parent, child, { title: 'Algebra', dueAt: '2027-02-01T09:00:00.000Z' });
  await addDeadline(parent, child, { title: 'Times tables', dueAt: '2027-01-08T09:00:00.000Z' });
  const mia = await openPhone(child);

  await mia.tap('Assignments and tests');

  await expect(mia.row('Maths')).toContainText(['Times tables', 'Algebra']);
});

test('marking a deadline done cancels its alert', async ({ parent, child, openPhone }) => {
  await addDeadline(parent, child);
  const mia = await openPhone(child);
  await expect.poll(() => alertTimes(mia)).toHaveLength(1);
  await openDeadline(mia);

  await mia.tap('Mark done');

  await expect.poll(() => alertTimes(mia)).toEqual([]);
});

test('a child is offered no way to change a parent’s test', async ({ parent, child, openPhone }) => {
  await addDeadline(parent, child);
  const mia = await openPhone(child);

  await openDeadline(mia);

  await expect(mia.text(/only a parent can change it/)).toBeVisible();
  await expect(mia.button('More')).toBeHidden();
});

test('changing the time of a deadline keeps its date', async ({ child, openPhone }) => {
  await addDeadline(child, child);
  const mia = await openPhone(child);
  await openDeadline(mia);
  await mia.tap('More');
  await mia.tap('Edit');

  await mia.pick('Time', '14:30');
  await mia.tap('Save');

  await expect.poll(() => child.list('/deadlines')).toMatchObject([{ dueAt: '2027-01-11T14:30:00.000Z' }]);
});

test('a deleted deadline leaves the list', async ({ parent, child, openPhone }) => {
  await addDeadline(child, child);
  const mum = await openPhone(parent);
  await openDeadline(mum);

  await mum.tap('More');
  await mum.tap('Delete');
  await mum.text('Delete “Fractions”?').waitFor();
  await mum.tap('Delete');

  await expect(mum.text(/Nothing is due\. Add/)).toBeVisible();
});
