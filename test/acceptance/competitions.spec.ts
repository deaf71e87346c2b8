import { WEEK } from '@duckrow/domain/time/instants';
import { expect, test } from '../browser/fixtures';
import { lane, logActivity, openRace, raceAgainstLeo } from '../browser/races';
import { logPoints, readCompetition } from '../factories/competitions';
import { addTask, sendProof } from '../factories/tasks';
import { bodyOf, joinAsChild, joinAsParent } from '../server/people';

test('check 6: parents can be picked with one child, and not with two', async ({ parent, openPhone }) => {
  await joinAsChild(parent);
  const mum = await openPhone(parent);
  await mum.openTab('Competitions');
  await mum.tap('New competition');

  await mum.choice('Mum').click();
  await expect(mum.choice('Mum')).toBeChecked();

  await mum.tap('Back');
  await mum.tap('Leave');
  await joinAsChild(parent, 'Leo');
  await mum.tap('New competition');

  await expect(mum.text('Parents can take part only when the family has exactly one child.')).toBeVisible();
  await expect(mum.choice('Mum')).toHaveCount(0);
});

test('check 7: reaching the target of 50 finishes the competition and shows the winner banner', async ({
  parent,
  child,
  openPhone,
}) => {
  const { competition } = await raceAgainstLeo(parent, child);
  const mum = await openPhone(parent);
  await openRace(mum);

  for (let times = 0; times < 5; times++) await logActivity(mum, 'Mia', 'Tidy up');
  await mum.tap('Log the winning points');
  await mum.tap('Done');

  await expect(mum.text('Finished today')).toBeVisible();
  await expect(mum.text('Mia wins!')).toBeVisible();
  await expect(mum.button('Log activity').or(mum.button('More'))).toHaveCount(0);
  expect(await readCompetition(child, competition)).toMatchObject({
    status: 'finished',
    winnerIds: [child.id],
  });
});

test('an only child beats both parents in a race that is set up in the app', async ({
  parent,
  child,
  openPhone,
}) => {
  await joinAsParent(parent);
  const [mum, mia] = await Promise.all([openPhone(parent), openPhone(child)]);
  await mum.openTab('Competitions');
  await mum.tap('New competition');
  await mum.fill({ Name: 'Beat the grown-ups', 'Points to win': 10 });
  await mum.choice('Mum').click();
  await mum.choice('Dad').click();
  await mum.tap('Tidy up');
  await mum.tap('Add your own');
  await mum.fill({ 'Activity 2': 'Feed the fish', 'Points for activity 2': 4 });
  await mum.tap('Start the race');

  await mum.row('Beat the grown-ups').click();
  await logActivity(mum, 'Dad', 'Feed the fish');
  await logActivity(mum, 'Mia', 'Tidy up');
  await mum.tap('Log the winning points');

  await expect(mia.text('Mia wins!')).toBeVisible();
  await expect(mia.text(/^(Mia|Dad|Mum)$/)).toHaveText(['Mia', 'Dad', 'Mum']);
});

test('an activity is logged in three taps, and the duck moves on another phone', async ({
  parent,
  child,
  openPhone,
}) => {
  await raceAgainstLeo(parent, child);
  const [mum, mia] = await Promise.all([openPhone(parent), openPhone(child)]);
  await Promise.all([openRace(mum), openRace(mia)]);
  const duckPosition = async () => (await lane(mia, /^Mia/).locator('svg').boundingBox()).x;
  const startLine = await duckPosition();

  await logActivity(mum, 'Mia', 'Tidy up');

  await expect(lane(mia, 'Mia · 10 points · 1st · 40 to go')).toBeVisible();
  await expect.poll(duckPosition).toBeGreaterThan(startLine + 40);
});

test('points logged with an approval reach the child, with where they came from', async ({
  parent,
  child,
  openPhone,
}) => {
  await raceAgainstLeo(parent, child);
  await sendProof(child, await bodyOf(addTask(parent, child)));
  const [mum, mia] = await Promise.all([openPhone(parent), openPhone(child)]);
  await mia.tap('0 points');

  await mum.tap('Review');
  await mum.page.getByRole('switch', { name: 'Also log points' }).click();
  await mum.page.getByRole('dialog').getByRole('button', { name: 'Tidy up' }).click();
  await mum.tap('Approve');

  await expect(mia.text('10 points')).toBeVisible();
  await expect(mia.text('January race · by Mum · today 09:00 · with a photo')).toBeVisible();
});

test('a withdrawn entry stays in the list and stops counting', async ({ parent, child, openPhone }) => {
  const { competition } = await raceAgainstLeo(parent, child);
  await logPoints(parent, competition, child);
  const mum = await openPhone(parent);
  await openRace(mum);

  await mum.row('Mia · by Mum').click();
  await mum.tap('Withdraw');

  await expect(mum.text('Withdrawn · Mia · by Mum · today 09:00')).toBeVisible();
  await expect(lane(mum, 'Mia · 0 points · 50 to go')).toBeVisible();
});

test('winning points logged offline crown nobody until they arrive', async ({ parent, child, openPhone }) => {
  await raceAgainstLeo(parent, child);
  const mum = await openPhone(parent);
  await openRace(mum);
  await mum.goOffline();

  await logActivity(mum, 'Mia', 'Wash the car');
  await mum.tap('Log the winning points');
  await expect(lane(mum, 'Mia · 50 points · 1st · 50 waiting')).toBeVisible();
  await expect(mum.text('Mia wins!')).toHaveCount(0);

  await mum.goOnline();
  await expect(mum.button('Done')).toBeVisible();
  await expect(mum.text('Mia wins!')).toBeVisible();
});

test('after the first entry the activities can be changed, but not the terms', async ({
  parent,
  child,
  openPhone,
}) => {
  const { competition } = await raceAgainstLeo(parent, child);
  await logPoints(parent, competition, child);
  const [, reading, washing] = competition.activities;
  const mum = await openPhone(parent);
  await openRace(mum);
  await mum.tap('More');
  await mum.row('Edit').click();

  await expect(mum.text(/can’t change once points have been logged/)).toBeVisible();
  await expect(mum.field('Points to win')).toHaveCount(0);
  await mum.fill({ 'Points for activity 2': 7 });
  await mum.tap('Remove activity 1');
  await mum.tap('Save');

  await expect
    .poll(() => readCompetition(child, competition))
    .toMatchObject({ activities: [{ ...reading, points: 7 }, washing] });
});

test('the entries of a long-finished competition are paged from the server', async ({
  server,
  parent,
  child,
  openPhone,
}) => {
  const { competition, leo } = await raceAgainstLeo(parent, child, { target: 350 });
  await logPoints(parent, competition, leo, 5);
  await server.runFor(WEEK);
  for (let times = 0; times < 35; times++) await logPoints(parent, competition, child);
  await server.runFor(10 * WEEK);
  const mia = await openPhone(child);
  await openRace(mia);

  await mia.tap('Final standings: All points');
  await mia.text('Tidy up').first().hover();

  await expect(async () => {
    await mia.page.mouse.wheel(0, 2000);
    expect(await mia.text('Leo · by Mum · 7 January 09:00').count()).toBe(1);
  }).toPass();
});
