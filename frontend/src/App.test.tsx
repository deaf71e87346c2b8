import { screen } from '@testing-library/react-native';
import { phoneOf } from '../../test/phone/fake-phone';
import { openAppAs, press, renderApp } from '../../test/phone/render-app';
import { familyOfTwo } from '../../test/server/people';

/** The app after Home has thrown while drawing. */
async function crashedApp() {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const phone = await phoneOf((await familyOfTwo()).child);
  phone.services.system.restart = jest.fn();
  phone.services.system.timeZone = () => {
    throw new Error('No zone');
  };
  renderApp(phone);
  await screen.findByText(/Something went wrong/);
  return phone;
}

test('crash reports are given the member’s id', async () => {
  const { child } = await familyOfTwo();
  const identify = jest.fn();

  await openAppAs(child, { crashReports: { identify, record: jest.fn() } });

  expect(identify).toHaveBeenLastCalledWith(child.id);
});

test('an error in a screen is reported', async () => {
  const phone = await crashedApp();

  expect(phone.crashes).toContainEqual(new Error('No zone'));
});

test('the error screen offers a restart', async () => {
  const phone = await crashedApp();

  await press('Restart Duckrow');

  expect(phone.services.system.restart).toHaveBeenCalled();
});
