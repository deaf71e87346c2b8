import { fireEventAsync, render, screen } from '@testing-library/react-native';
import { App } from '../../frontend/src/App';
import { phoneOf } from './fake-phone';

export function renderApp(phone) {
  render(<App services={phone.services} />);
  return phone;
}

/** The whole app on Home, signed in as `person`. */
export async function openAppAs(person, replaced = {}) {
  const phone = renderApp(await phoneOf(person, replaced));
  await screen.findByRole('tab', { name: 'Family' });
  return phone;
}

export async function press(name, role = 'button') {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
}

export async function type(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}
