import { expect, test } from '../browser/fixtures';
import { addCountdown } from '../factories/planner';
import { bodyOf } from '../server/people';

async function setCountdown(phone, date) {
  await phone.tap('Countdowns');
  await phone.tap('Add countdown');
  await phone.fill({ Event: 'Trip to the zoo' });
  await phone.pick('Date', date);
  await phone.tap('Save countdown');
  await phone.button('Add countdown').waitFor();
}

test('check 8: a countdown set for tomorrow shows 1 day on Home', async ({ parent, openPhone }) => {
  const mum = await openPhone(parent);
  await setCountdown(mum, '2027-01-08');

  await mum.tap('Back');
  await mum.openTab('Home');

  await expect(mum.row('Trip to the zoo').getByText('1 day', { exact: true })).toBeVisible();
});

test('a yearly countdown shows Today on its day', async ({ parent, child, openPhone }) => {
  await bodyOf(addCountdown(parent, { date: '2018-01-07', yearly: true }));
  const mia = await openPhone(child);

  await mia.tap('Countdowns');

  await expect(mia.text('Today')).toBeVisible();
});

test('a countdown goes by the phone’s date, not the family’s', async ({ parent, openPhone }) => {
  await bodyOf(addCountdown(parent, { date: '2027-01-08', yearly: false }));
  const mum = await openPhone(parent, { timezoneId: 'Pacific/Honolulu' });

  await mum.tap('Countdowns');

  await expect(mum.text('2 days')).toBeVisible();
});

test('a countdown that has passed counts again once it is made yearly', async ({ parent, openPhone }) => {
  await bodyOf(addCountdown(parent, { date: '2018-01-19', yearly: false }));
  const mum = await openPhone(parent);
  await mum.tap('Countdowns');

  await mum.row('Passed').click();
  await mum.page.getByRole('switch', { name: 'Repeat every year' }).click();
  await mum.tap('Save countdown');

  await expect(mum.text('12 days')).toBeVisible();
});

test('a countdown set offline waits, and arrives after reconnecting', async ({ parent, openPhone }) => {
  const mum = await openPhone(parent);
  await mum.goOffline();
  await setCountdown(mum, '2027-02-01');
  await expect(mum.text('Waiting to send')).toBeVisible();

  await mum.goOnline();

  await expect.poll(() => parent.list('/countdowns')).toMatchObject([{ date: '2027-02-01' }]);
});
