import { screen } from '@testing-library/react-native';
import { raceWithEntry, siblingsInRace, wonRace } from '../../../../test/factories/competitions';
import { phoneOf } from '../../../../test/phone/fake-phone';
import { openAppAs, press, renderApp } from '../../../../test/phone/render-app';

async function openRaceAs(person) {
  await openAppAs(person);
  await press('Competitions', 'tab');
  await press(/January race/);
}

test('an activity can be picked before the one who did it', async () => {
  const { parent } = await siblingsInRace();
  await openRaceAs(parent);

  await press('Log activity');
  await press(/Tidy up/);
  await press('Leo', 'radio');

  expect(await screen.findByLabelText('Leo · 10 points · 1st · 40 to go')).toBeOnTheScreen();
});

test('a child is offered no way to log, withdraw or edit', async () => {
  const { child } = await raceWithEntry();
  await openRaceAs(child);

  await screen.findByText('Latest points');

  expect(screen.queryAllByRole('button', { name: /Log activity|Tidy up|More/ })).toEqual([]);
});

test('the app opens on the celebration of a win that it has not shown yet', async () => {
  const { sibling } = await wonRace();

  renderApp(await phoneOf(sibling));

  expect(await screen.findByRole('heading', { name: 'Mia wins!' })).toBeOnTheScreen();
});
