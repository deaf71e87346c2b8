import { screen } from '@testing-library/react-native';
import { makePhone } from '../../../../test/phone/fake-phone';
import { press, renderApp, type } from '../../../../test/phone/render-app';
import { familyOfTwo, PASSWORD } from '../../../../test/server/people';

async function signInAs(email, password) {
  await type('E-mail', email);
  await type('Password', password);
  await press('Sign in');
}

test('signing in leads to Home', async () => {
  const { server, child } = await familyOfTwo();
  renderApp(makePhone(server));

  await signInAs(` ${child.email.toUpperCase()} `, PASSWORD);

  expect(await screen.findByText('Hi, Mia!')).toBeOnTheScreen();
});

test('a wrong password is shown on the form', async () => {
  const { server, child } = await familyOfTwo();
  renderApp(makePhone(server));

  await signInAs(child.email, 'not my password');

  expect(await screen.findByText('The e-mail or the password is wrong.')).toBeOnTheScreen();
});

test('an address that is not one is marked beside its field', async () => {
  const { server } = await familyOfTwo();
  renderApp(makePhone(server));

  await signInAs('mia', PASSWORD);

  expect(await screen.findByText(/Type an e-mail address/)).toBeOnTheScreen();
});

test('an unreachable server offers a retry, which signs in once it is back', async () => {
  const { server, child } = await familyOfTwo();
  const phone = renderApp(makePhone(server));
  phone.network.isOffline = true;
  await signInAs(child.email, PASSWORD);
  await screen.findByText(/can’t reach the server/);

  phone.network.isOffline = false;
  await press(/Retry/);

  expect(await screen.findByText('Hi, Mia!')).toBeOnTheScreen();
});
