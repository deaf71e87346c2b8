import { screen } from '@testing-library/react-native';
import { openAppAs, press, type } from '../../../../test/phone/render-app';
import { familyOfTwo } from '../../../../test/server/people';

async function deleteAsLastParent(parent, typedName) {
  await openAppAs(parent);
  await press('Family', 'tab');
  await press('Settings');
  await press(/Delete my data/);
  await type('Family name', typedName);
  await press('Delete my data');
}

test('the family stays when its last parent types another name', async () => {
  const { parent, child } = await familyOfTwo();

  await deleteAsLastParent(parent, 'The Porkers');

  expect(await screen.findByText(/That isn’t your family’s name/)).toBeOnTheScreen();
  expect((await child.get('/me')).status).toBe(200);
});

test('the family goes when its last parent types its name, however sloppily', async () => {
  const { parent, child } = await familyOfTwo();

  await deleteAsLastParent(parent, ' the  PARKERS');

  expect(await screen.findByText('Your data has been deleted.')).toBeOnTheScreen();
  expect((await child.get('/me')).status).toBe(401);
});
