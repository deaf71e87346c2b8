import { screen } from '@testing-library/react-native';
import { addDeadline } from '../../../../test/factories/planner';
import { openAppAs, press } from '../../../../test/phone/render-app';
import { bodyOf, familyOfTwo } from '../../../../test/server/people';

test('choosing a day lists its items, with the child’s name for a parent', async () => {
  const { parent, child } = await familyOfTwo();
  await bodyOf(addDeadline(parent, child));
  await openAppAs(parent);
  await press('Calendar', 'tab');

  await press(/11 January: 1 item/, 'radio');

  expect(await screen.findByText('Mia · Test · 09:00')).toBeOnTheScreen();
});
