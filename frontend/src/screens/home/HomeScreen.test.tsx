import { act, screen, waitFor } from '@testing-library/react-native';
import { FakeNotifications } from '../../../../dev/stand-ins/fake-notifications';
import { FakePush } from '../../../../dev/stand-ins/fake-push';
import { addCountdown, addDeadline, addReminder, addTimetableDay } from '../../../../test/factories/planner';
import { childWithTask, childWithWaitingPhoto, submitAndApprove } from '../../../../test/factories/tasks';
import { openAppAs, press } from '../../../../test/phone/render-app';
import { bodyOf, familyOfTwo } from '../../../../test/server/people';

test.each(['parent', 'child'])(
  'the %s sees the day’s task, bag, reminder, deadline and countdown',
  async (role) => {
    const family = await childWithTask();
    const { parent, child } = family;
    await bodyOf(addTimetableDay(parent, child, { weekday: 4, items: ['Recorder'] }));
    await bodyOf(addReminder(parent, child, { title: 'Practise piano', weekdays: [4] }));
    await bodyOf(addDeadline(parent, child, { title: 'Volcano poster' }));
    await bodyOf(addCountdown(parent, { title: 'Seaside trip', date: '2027-01-19' }));

    await openAppAs(family[role]);

    for (const words of ['Ice cream', 'Recorder', 'Practise piano', 'Volcano poster', 'Seaside trip']) {
      expect(screen.getByText(new RegExp(words))).toBeOnTheScreen();
    }
  },
);

test('the Home tab counts a parent’s waiting photos', async () => {
  const { parent } = await childWithWaitingPhoto();

  await openAppAs(parent);

  expect(screen.getByRole('tab', { name: 'Home, 1 photo waiting' })).toBeOnTheScreen();
});

test('an approval is celebrated until the child has seen it', async () => {
  const { parent, child, task } = await childWithTask();
  await submitAndApprove(parent, child, task);
  await openAppAs(child);
  await screen.findByText('Well done!');

  await press('Hooray!');

  await waitFor(() => expect(screen.queryByText('Well done!')).toBeNull());
});

test('a tapped push opens its item', async () => {
  const { child, task } = await childWithTask();
  const phone = await openAppAs(child);

  act(() => phone.services.push.tap({ kind: 'task', id: task.id }));

  expect(await screen.findByRole('button', { name: 'Choose from gallery' })).toBeOnTheScreen();
});

test('a banner shows when notifications are denied', async () => {
  const { child } = await familyOfTwo();

  await openAppAs(child, { notifications: Object.assign(new FakeNotifications(), { isDenied: true }) });

  expect(await screen.findByText(/Notifications are off/)).toBeOnTheScreen();
});

test('a banner shows when the phone can get no push token', async () => {
  const { child } = await familyOfTwo();

  await openAppAs(child, { push: Object.assign(new FakePush('token'), { isBroken: true }) });

  expect(await screen.findByText(/can’t reach this phone while Duckrow is closed/)).toBeOnTheScreen();
});

test('the family’s zone is named when the phone is in another', async () => {
  const { child } = await familyOfTwo({ timezone: 'America/New_York' });

  await openAppAs(child);

  expect(screen.getByText(/America\/New York/)).toBeOnTheScreen();
});
