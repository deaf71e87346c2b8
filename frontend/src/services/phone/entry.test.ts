import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { syncInBackground } from '../../features/sync/background-sync';
import { registerBackgroundTasks } from './background-tasks';
import { showNotificationsWhileOpen } from './local-notifications';
import { phoneServices } from './phone-services';
import '../../../index';

jest.mock('expo', () => ({ registerRootComponent: jest.fn() }));
jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));
jest.mock('../../App', () => ({ App: () => null }));
jest.mock('../../features/sync/background-sync', () => ({ syncInBackground: jest.fn() }));
jest.mock('./background-tasks', () => ({ registerBackgroundTasks: jest.fn(async () => {}) }));
jest.mock('./local-notifications', () => ({ showNotificationsWhileOpen: jest.fn() }));
jest.mock('./phone-services', () => ({ phoneServices: { crashReports: {} } }));

const [Root] = registerRootComponent.mock.lastCall;

test("the app is handed the phone's services", () => {
  expect(Root().props.services).toBe(phoneServices);
});

test('the splash screen is held until the app is ready', () => {
  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled();
  expect(Root().props.onReady).toBe(SplashScreen.hide);
});

test('notifications are shown from launch on', () => {
  expect(showNotificationsWhileOpen).toHaveBeenCalled();
});

test("the background tasks sync with the phone's services", () => {
  const [sync] = registerBackgroundTasks.mock.lastCall;

  sync();

  expect(syncInBackground).toHaveBeenCalledWith(phoneServices);
});
