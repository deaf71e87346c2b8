import { expect, test } from '../browser/fixtures';
import { addJob } from '../factories/jobs';
import { addCountdown, addDeadline } from '../factories/planner';

const syncSwitch = (phone) => phone.page.getByRole('switch', { name: 'Sync to device calendar' });

async function turnSyncOn(phone) {
  await phone.openTab('Family');
  await phone.tap('Settings');
  await syncSwitch(phone).click();
}

test('check 10: an assignment appears in the device calendar, and deleting it removes the event', async ({
  child,
  openPhone,
}) => {
  const mia = await openPhone(child);
  await turnSyncOn(mia);
  await mia.tap('Back');
  await mia.openTab('Home');

  await mia.tap('Assignments and tests');
  await mia.tap('Add assignment or test');
  await mia.fill({ Subject: 'History', Title: 'Romans' });
  await mia.tap('Save');
  await expect.poll(() => mia.calendarEvents()).toMatchObject([{ title: 'History · Romans · Assignment' }]);

  await mia.row('Romans').click();
  await mia.tap('More');
  await mia.tap('Delete');
  await mia.page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect.poll(() => mia.calendarEvents()).toEqual([]);
});

test('the sync switch turns back off and says why when the calendar is denied', async ({
  parent,
  openPhone,
}) => {
  const mum = await openPhone(parent, { deny: 'calendar' });

  await turnSyncOn(mum);

  await expect(mum.text(/isn’t allowed to use your calendar/)).toBeVisible();
  await expect(syncSwitch(mum)).not.toBeChecked();
});

test('an entry in the month opens its item', async ({ parent, child, openPhone }) => {
  await addJob(parent, child);
  const mia = await openPhone(child);
  await mia.openTab('Calendar');

  await mia.choice(/ 9 January: 1 item/).click();
  await mia.row('Put the bins out').click();

  await expect(mia.button('Take a photo')).toBeVisible();
});

test('a filter chip narrows the agenda to its kind', async ({ parent, child, openPhone }) => {
  await addJob(parent, child);
  await addDeadline(parent, child);
  const mum = await openPhone(parent);
  await mum.openTab('Calendar');
  await mum.openTab('Agenda');
  await mum.row('Put the bins out').first().waitFor();

  await mum.choice('Assignments and tests').click();

  await expect(mum.row('Fractions')).toBeVisible();
  await expect(mum.row('Put the bins out')).toHaveCount(0);
});

test('the next month shows its own items', async ({ parent, openPhone }) => {
  await addCountdown(parent, { date: '2018-02-14' });
  const mum = await openPhone(parent);
  await mum.openTab('Calendar');
  await mum.openTab('Agenda');

  await mum.tap('Next month');

  await expect(mum.row('Mia’s birthday')).toBeVisible();
});
