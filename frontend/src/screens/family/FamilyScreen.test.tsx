import { screen } from '@testing-library/react-native';
import { openAppAs, press, type } from '../../../../test/phone/render-app';
import { familyOfTwo } from '../../../../test/server/people';

async function openFamilyAs(person) {
  const phone = await openAppAs(person);
  await press('Family', 'tab');
  return phone;
}

test('a screen reader spells out the invite code', async () => {
  const { parent } = await familyOfTwo();

  await openFamilyAs(parent);

  expect(await screen.findByLabelText([...parent.family.inviteCode].join(', '))).toBeOnTheScreen();
});

test('Share hands the invite code to the phone’s share sheet', async () => {
  const { parent } = await familyOfTwo();
  const phone = await openFamilyAs(parent);
  const share = jest.spyOn(phone.services.system, 'share');

  await press('Share');

  expect(share).toHaveBeenCalledWith(expect.stringContaining(parent.family.inviteCode));
});

test('a child is offered no way to let anyone in', async () => {
  const { child } = await familyOfTwo();

  await openFamilyAs(child);

  await screen.findByText('Members');
  expect(screen.queryByText(/Invite code|Invite a parent|Add a child/)).not.toBeOnTheScreen();
});

test('a child who is added offline shows as waiting', async () => {
  const { parent } = await familyOfTwo();
  const phone = await openFamilyAs(parent);
  phone.network.isOffline = true;

  await press('Add a child');
  await type('Name', 'Ava');
  await press('Add child');

  expect(await screen.findByRole('button', { name: /Ava/ })).toHaveTextContent(/Waiting to send/);
});
