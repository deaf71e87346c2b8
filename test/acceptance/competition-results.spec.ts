import { expect, test } from '../browser/fixtures';
import { openRace, raceAgainstLeo } from '../browser/races';
import { logPoints, MOST_POINTS, RACE_END } from '../factories/competitions';

test('a most-points competition that ends level is a shared win', async ({
  server,
  parent,
  child,
  openPhone,
}) => {
  const { competition, leo } = await raceAgainstLeo(parent, child, MOST_POINTS);
  await logPoints(parent, competition, child);
  await logPoints(parent, competition, leo);
  const mia = await openPhone(child);
  await openRace(mia);

  await server.runUntil(RACE_END);

  await expect(mia.page.getByTestId('confetti')).toBeVisible();
  await expect(mia.text('Shared win: Leo, Mia')).toBeVisible();
  await expect(mia.text('1st')).toHaveCount(2);
});

test('a tie on zero is shown without confetti', async ({ server, parent, child, openPhone }) => {
  await raceAgainstLeo(parent, child, MOST_POINTS);
  const mia = await openPhone(child);

  await server.runUntil(RACE_END);

  await expect(mia.text('It’s a tie!')).toBeVisible();
  await expect(mia.page.getByTestId('confetti')).toHaveCount(0);
});

test('a win is celebrated once, even when its push is tapped and the app is opened again', async ({
  parent,
  child,
  openPhone,
}) => {
  const { competition } = await raceAgainstLeo(parent, child);
  const mia = await openPhone(child);
  await logPoints(parent, competition, child, 50);
  await expect(mia.text('Mia wins!')).toBeVisible();

  await mia.tapNotification({ link: { kind: 'competition', id: competition.id } });
  await mia.tap('Done');
  await expect(mia.text('Hi, Mia!')).toBeVisible();
  await mia.page.reload();
  await openRace(mia);

  await expect(mia.text('Final standings')).toBeVisible();
  await expect(mia.button('Done')).toHaveCount(0);
});

test('the celebration waits until a form has been saved', async ({ parent, child, openPhone }) => {
  const { competition } = await raceAgainstLeo(parent, child);
  const mum = await openPhone(parent);
  await mum.openTab('Competitions');
  await mum.tap('New competition');
  await mum.fill({ Name: 'February race' });

  await logPoints(parent, competition, child, 50);
  await expect(mum.page.getByText('Winner: Mia')).toBeAttached();
  await mum.tap('Tidy up');
  await mum.tap('Start the race');

  await expect(mum.text('Mia wins!')).toBeVisible();
});

test('a rematch opens filled in, and starts from nothing beside the old result', async ({
  parent,
  child,
  openPhone,
}) => {
  const { competition } = await raceAgainstLeo(parent, child, { target: 40 });
  const mum = await openPhone(parent);
  await logPoints(parent, competition, child, 50);

  await mum.tap('Rematch');
  await expect(mum.field('Points to win')).toHaveValue('40');
  await expect(mum.field('Activity 3')).toHaveValue('Wash the car');
  await mum.tap('Start the race');

  await expect(mum.row('No points yet')).toContainText('January race');
  await expect(mum.row('Winner: Mia')).toContainText('January race');
});
