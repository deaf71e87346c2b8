import { expect, test } from '../browser/fixtures';
import { addJob, editJob } from '../factories/jobs';
import { NEXT_WEEK, THIS_WEEK } from '../factories/rotas';
import { bodyOf, joinAsChild } from '../server/people';

const BINS = 'Put the bins out';

const warningsOn = async (phone) =>
  (await phone.scheduledNotifications()).filter(({ link }) => link?.kind === 'job');

async function openBins(phone) {
  await phone.tap('Weekly jobs');
  await phone.row(BINS).click();
}

test('a shared job lives through two weeks: warning, proof, reset and the other child’s turn', async ({
  server,
  parent,
  child,
  openPhone,
}) => {
  const sibling = await joinAsChild(parent, 'Leo');
  const phones = await Promise.all([parent, child, sibling].map((person) => openPhone(person)));
  const [mum, mia, leo] = phones;

  async function moveClockTo(instant) {
    await server.runUntil(instant);
    await Promise.all(phones.map((phone) => phone.reopen()));
  }

  async function followWarning(phone, fireAt, weekOf) {
    await expect.poll(() => warningsOn(phone)).toMatchObject([{ fireAt, link: { weekOf } }]);
    const [warning] = await warningsOn(phone);
    await moveClockTo(fireAt);
    await phone.tapNotification(warning);
  }

  await test.step('Mum sets it for both children', async () => {
    await mum.tap('Weekly jobs');
    await mum.tap('Add job');
    await mum.fill({ Job: BINS });
    await mum.choice('Mia').click();
    await mum.choice('Leo').click();
    await expect(mum.text('Warning for Mia: Saturday 15:00')).toBeVisible();
    await mum.tap('Save job');
    await expect(mum.text('Takes turns · Leo is next')).toBeVisible();
    await leo.tap('Weekly jobs');
    await expect(leo.row(BINS)).toContainText('Mia’s turn');
  });

  await test.step('Mia is warned, and her photo is approved', async () => {
    await followWarning(mia, '2027-01-09T15:00:00.000Z', THIS_WEEK);
    await expect(mia.text('In 3 h')).toBeVisible();
    await mia.givePhoto('Take a photo');
    await mia.tap('Send');
    await mum.row('To review').click();
    await mum.tap('Review');
    await mum.tap('Approve');
    await expect(mia.text(/Approved by Mum/)).toBeVisible();
  });

  await test.step('on Monday it is Leo’s, and Mia’s week is kept', async () => {
    await moveClockTo('2027-01-11T00:00Z');
    await expect(leo.row(BINS)).toContainText('To do');
    await mum.page.reload();
    await mum.tap('Weekly jobs');
    await expect(mum.row('Leo · 18:00')).toContainText('To do');
    await mum.tap('Earlier week');
    await expect(mum.row('Mia · 18:00')).toContainText('Approved');
    await mum.tap('Back to this week');
  });

  await test.step('Leo is warned, and sends his photo late', async () => {
    await followWarning(leo, '2027-01-16T15:00:00.000Z', NEXT_WEEK);
    await moveClockTo('2027-01-16T19:00Z');
    await expect(leo.text('Overdue')).toBeVisible();
    await leo.givePhoto('Take a photo');
    await leo.tap('Send');
    await expect(mum.row('Leo · 18:00')).toContainText('Sent late');
  });
});

test('a photo sent offline cancels its week’s warning', async ({ parent, child, openPhone }) => {
  await addJob(parent, child);
  const mia = await openPhone(child);
  await expect.poll(() => warningsOn(mia)).toHaveLength(2);
  await mia.goOffline();

  await openBins(mia);
  await mia.givePhoto('Take a photo');
  await mia.tap('Send');

  await expect.poll(() => warningsOn(mia)).toMatchObject([{ link: { weekOf: NEXT_WEEK } }]);
});

test('a warning at night is pointed out, and one tap moves it to the evening', async ({
  parent,
  child,
  openPhone,
}) => {
  await addJob(parent, child);
  const mum = await openPhone(parent);
  await openBins(mum);
  await mum.tap('More');
  await mum.row('Edit').click();

  await mum.pick('At', '07:00');
  await mum.row('This warning rings at night, at 04:00.').click();
  await mum.tap('Save job');

  await expect(mum.text(/Warning: Friday 20:00/)).toBeVisible();
  await expect.poll(() => parent.list('/jobs')).toMatchObject([{ dueTime: '07:00', warnHours: 11 }]);
});

test('a parent chooses who goes first', async ({ parent, child, openPhone }) => {
  const sibling = await joinAsChild(parent, 'Leo');
  await addJob(parent, child, { childIds: [child.id, sibling.id] });
  const mum = await openPhone(parent);
  await openBins(mum);
  await mum.tap('More');
  await mum.row('Edit').click();

  await mum.page.getByRole('radio', { name: 'Leo' }).click();
  await mum.tap('Save job');

  await expect.poll(() => parent.list('/jobs')).toMatchObject([{ childId: sibling.id }]);
});

test('a week excused offline reaches the child after reconnecting', async ({ parent, child, openPhone }) => {
  await addJob(parent, child);
  const [mum, mia] = await Promise.all([openPhone(parent), openPhone(child)]);
  await Promise.all([openBins(mum), openBins(mia)]);
  await mum.goOffline();

  await mum.page.getByRole('switch', { name: 'Excuse this week' }).click();
  await expect(mum.text('Waiting to send')).toBeVisible();
  await mum.goOnline();

  await expect(mia.text('This week is excused, so no photo is needed.')).toBeVisible();
  await expect(mia.button('Take a photo')).toBeHidden();
});

test('a job is paused until a date and resumed, without a connection', async ({
  parent,
  child,
  openPhone,
}) => {
  await addJob(parent, child);
  const mum = await openPhone(parent);
  await openBins(mum);
  await mum.goOffline();

  await mum.row('Pause job').click();
  await mum.tap('Done');
  await expect(mum.text('This job is paused. It’s back on 14 January.')).toBeVisible();
  await mum.row('Resume job').click();

  await expect(mum.text('To do')).toBeVisible();
});

test('a deleted job leaves the board', async ({ parent, child, openPhone }) => {
  await addJob(parent, child);
  const mum = await openPhone(parent);
  await openBins(mum);

  await mum.tap('More');
  await mum.row('Delete').click();
  await mum.tap('Delete');

  await expect(mum.text('Ideas to start with')).toBeVisible();
});

test('a week older than the cache says when it cannot load, and loads on a retry', async ({
  server,
  parent,
  child,
  openPhone,
}) => {
  await addJob(parent, child);
  await server.runUntil('2027-03-07T09:00Z');
  const mum = await openPhone(parent);
  await mum.tap('Weekly jobs');
  await mum.goOffline();

  for (let weeks = 0; weeks < 8; weeks += 1) await mum.tap('Earlier week');
  await expect(mum.text(/can’t reach the server/)).toBeVisible();
  await mum.goOnline();
  await mum.row('Retry').click();

  await expect(mum.row(BINS)).toContainText('Missed');
});

test('a warning for a week that has gone to a sibling leads on to the child’s next turn', async ({
  parent,
  child,
  openPhone,
}) => {
  const sibling = await joinAsChild(parent, 'Leo');
  const job = await bodyOf(addJob(parent, child, { childIds: [child.id, sibling.id] }));
  await editJob(parent, job, { childId: sibling.id });
  const mia = await openPhone(child);

  await mia.tapNotification({ link: { kind: 'job', id: job.id, weekOf: THIS_WEEK } });
  await mia.tap('See the job');

  await expect(mia.text('Saturday 16 January')).toBeVisible();
});
