import { expect, test } from '../browser/fixtures';
import { addPeriod, addReminder, uploadClip } from '../factories/planner';
import { bodyOf } from '../server/people';

async function startReminder(phone, title = 'Practise piano') {
  await phone.tap('Reminders');
  await phone.tap('Add reminder');
  await phone.fill({ Reminder: title });
  await phone.choice('Monday').click();
}

async function openEditor(phone) {
  await phone.tap('Reminders');
  await phone.row('Practise piano').click();
  await phone.tap('Edit');
}

async function openPeriods(phone) {
  await phone.openTab('Family');
  await phone.row('Term and holiday dates').click();
}

async function reminderNotifications(phone) {
  return (await phone.scheduledNotifications()).filter(({ link }) => link?.kind === 'reminder');
}

async function ringingTimes(phone) {
  return (await reminderNotifications(phone)).map(({ fireAt }) => fireAt).sort();
}

/** Resolves to a function that counts the clips that the phone has since played. */
async function listenTo({ page }) {
  await page.evaluate(() => {
    const { play } = HTMLMediaElement.prototype;
    window.clipsHeard = 0;
    HTMLMediaElement.prototype.play = function () {
      this.addEventListener('playing', () => (window.clipsHeard += 1), { once: true });
      return play.call(this);
    };
  });
  return () => page.evaluate(() => window.clipsHeard);
}

async function recordVoiceReminder(phone) {
  await startReminder(phone);
  await phone.choice('Voice').click();
  await phone.tap('Record');
  await phone.text(/^Recording: [1-9]/).waitFor();
  await phone.tap('Stop recording');
  await phone.tap('Save reminder');
}

test.describe('on the eve of March', () => {
  test.use({ now: '2027-02-28T09:00:00.000Z' });

  test('check 4: a term-time reminder is scheduled on the Mondays of 1 to 20 March, and on no later one', async ({
    server,
    parent,
    child,
    openPhone,
  }) => {
    const [mum, mia] = await Promise.all([openPhone(parent), openPhone(child)]);
    await openPeriods(mum);
    await mum.tap('Add dates');
    await mum.pick('First day', '2027-03-01');
    await mum.pick('Last day', '2027-03-20');
    await mum.tap('Save dates');
    await mum.text('1 March – 20 March 2027').waitFor();
    await mum.tap('Back');
    await mum.openTab('Home');
    await startReminder(mum);
    await mum.pick('Time', '17:00');
    await mum.choice('Term time').click();
    await mum.tap('Save reminder');

    await expect
      .poll(() => ringingTimes(mia))
      .toEqual(['2027-03-01T17:00:00.000Z', '2027-03-08T17:00:00.000Z']);

    // The plan reaches 14 days ahead, which from here takes in 22 March.
    server.jumpTo('2027-03-14T09:00:00.000Z');
    await mia.reopen();
    await expect.poll(() => ringingTimes(mia)).toEqual(['2027-03-15T17:00:00.000Z']);
  });
});

test('a voice reminder that a parent records is played by the child', async ({
  parent,
  child,
  openPhone,
}) => {
  const [mum, mia] = await Promise.all([openPhone(parent), openPhone(child)]);
  const clipsHeard = await listenTo(mia);
  await recordVoiceReminder(mum);

  await mia.tap('Reminders');
  await mia.row('Practise piano').click();
  await mia.tap('Play');

  await expect.poll(clipsHeard).toBe(1);
});

test('a voice reminder plays each time that its notification is tapped, offline too', async ({
  parent,
  child,
  openPhone,
}) => {
  const [mum, mia] = await Promise.all([openPhone(parent), openPhone(child)]);
  const clipsHeard = await listenTo(mia);
  await recordVoiceReminder(mum);
  await expect.poll(() => ringingTimes(mia)).toHaveLength(2);
  const [first, second] = await reminderNotifications(mia);

  await mia.tapNotification(first);
  await expect.poll(clipsHeard).toBe(1);
  await mia.button('Play').waitFor();
  await mia.goOffline();
  await mia.tapNotification(second);

  await expect.poll(clipsHeard).toBe(2);
});

test('a recording stops by itself after 60 seconds', async ({ parent, openPhone }) => {
  const mum = await openPhone(parent);
  await startReminder(mum);
  await mum.choice('Voice').click();
  await mum.page.clock.install();
  await mum.tap('Record');
  await mum.text(/^Recording: [1-9]/).waitFor();

  await mum.page.clock.fastForward('01:00');

  await expect(mum.button('Record again')).toBeVisible();
});

test('voice is disabled and text is offered when the microphone is denied', async ({ parent, openPhone }) => {
  const mum = await openPhone(parent, { deny: 'microphone' });
  await startReminder(mum);

  await mum.choice('Voice').click();

  await expect(mum.text(/You can make a text reminder instead/)).toBeVisible();
  await expect(mum.choice('Voice')).toBeDisabled();
  await expect(mum.choice('Text')).toBeChecked();
});

test('the editor warns that a term-time reminder rings every week while no dates are set', async ({
  parent,
  openPhone,
}) => {
  const mum = await openPhone(parent);
  await startReminder(mum);

  await mum.choice('Term time').click();
  await expect(mum.text(/No term or holiday dates are set/)).toBeVisible();

  await bodyOf(addPeriod(parent));
  await expect(mum.text(/No term or holiday dates are set/)).toBeHidden();
});

test('a reminder that is switched off stops ringing', async ({ parent, child, openPhone }) => {
  await bodyOf(addReminder(parent, child));
  const [mum, mia] = await Promise.all([openPhone(parent), openPhone(child)]);
  await expect.poll(() => ringingTimes(mia)).toHaveLength(2);

  await openEditor(mum);
  await mum.page.getByRole('switch', { name: 'Switched on' }).click();
  await mum.tap('Save reminder');

  await expect.poll(() => ringingTimes(mia)).toEqual([]);
});

test('deleting a voice reminder in its editor deletes its recording', async ({
  server,
  parent,
  child,
  openPhone,
}) => {
  await bodyOf(addReminder(parent, child, { kind: 'voice', audioPath: await uploadClip(parent) }));
  const mum = await openPhone(parent);
  await openEditor(mum);

  await mum.tap('Delete');
  await mum.page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();

  await expect(mum.text(/No reminders yet/)).toBeVisible();
  await expect.poll(() => server.storedFiles()).toEqual([]);
});

test('a period that ends before it starts is refused beside its last day', async ({ parent, openPhone }) => {
  await bodyOf(addPeriod(parent));
  const mum = await openPhone(parent);
  await openPeriods(mum);
  await mum.row('1 March').click();

  await mum.pick('Last day', '2027-02-20');
  await mum.tap('Save dates');

  await expect(mum.text('The last day can’t come before the first.')).toBeVisible();
});
