import { screen } from '@testing-library/react-native';
import { childWithJob, excuse } from '../../../../../test/factories/jobs';
import { openAppAs, press } from '../../../../../test/phone/render-app';
import { familyOfTwo } from '../../../../../test/server/people';

test('a starter becomes the family’s first job in two taps', async () => {
  const { parent } = await familyOfTwo();
  await openAppAs(parent);
  await press('Weekly jobs');

  await press(/Tidy your room/);
  await press('Save job');

  expect(await screen.findByText(/Mia · 12:00\sWarning at 09:00/)).toBeOnTheScreen();
});

test('a screen reader is told how each recent week went', async () => {
  const { server, parent, job } = await childWithJob();
  await excuse(parent, job);
  await server.runUntil('2027-01-18T09:00Z');
  await openAppAs(parent);

  await press('Weekly jobs');

  expect(
    await screen.findByLabelText(
      'Last eight weeks: 9 January · Excused, 16 January · Missed, 23 January · To do',
    ),
  ).toBeOnTheScreen();
});

test('a child’s week has none of a parent’s controls', async () => {
  const { child } = await childWithJob();
  await openAppAs(child);
  await press('Weekly jobs');

  await press(/Put the bins out/);

  await screen.findByText('Saturday 9 January');
  expect(screen.queryByRole('button', { name: /More|Pause job/ })).toBeNull();
  expect(screen.queryByRole('switch')).toBeNull();
});
