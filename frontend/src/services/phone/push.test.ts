import { getIosPushNotificationServiceEnvironmentAsync } from 'expo-application';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { push } from './push';

jest.mock('expo-application', () => ({
  getIosPushNotificationServiceEnvironmentAsync: jest.fn(async () => null),
}));

jest.mock('expo-notifications', () => ({
  addNotificationReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  addPushTokenListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(async () => ({ data: 'abc123' })),
  getLastNotificationResponse: jest.fn(() => null),
}));

const LINK = { kind: 'task', id: 'tidy' };
const STORE_GATEWAY = Platform.select({ ios: 'apns', android: 'fcm' });

const tapOn = (data) => ({ notification: { request: { content: { data } } } });
const emit = (addListener, event) => addListener.mock.lastCall[0](event);

function launchByTapping(data) {
  const { clearLastNotificationResponse, getLastNotificationResponse } = Notifications;
  getLastNotificationResponse.mockReturnValue(tapOn(data));
  clearLastNotificationResponse.mockImplementation(() => getLastNotificationResponse.mockReturnValue(null));
}

function listenForTaps() {
  const opened = jest.fn();
  push.onOpen(opened);
  return opened;
}

afterEach(() => jest.useRealTimers());

test("a build from the store registers with its platform's gateway", async () => {
  expect(await push.register()).toEqual({ token: 'abc123', gateway: STORE_GATEWAY });
});

test('a development build uses a sandbox on iOS only', async () => {
  getIosPushNotificationServiceEnvironmentAsync.mockResolvedValueOnce('development');

  expect((await push.register()).gateway).toBe(Platform.select({ ios: 'apns-sandbox', android: 'fcm' }));
});

test('registering fails when the phone refuses a token', async () => {
  Notifications.getDevicePushTokenAsync.mockRejectedValueOnce(new Error('No Firebase'));

  await expect(push.register()).rejects.toThrow('No Firebase');
});

test('registering gives up when no token arrives', async () => {
  jest.useFakeTimers();
  Notifications.getDevicePushTokenAsync.mockReturnValueOnce(new Promise(() => {}));

  const registering = push.register();
  jest.runAllTimers();

  await expect(registering).rejects.toThrow('No push token arrived.');
});

test('a replaced token is handed on with its gateway', async () => {
  const address = new Promise((resolve) => push.onNewAddress(resolve));

  emit(Notifications.addPushTokenListener, { data: 'def456' });

  expect(await address).toEqual({ token: 'def456', gateway: STORE_GATEWAY });
});

test('a push that arrives while the app is open is announced', () => {
  const received = jest.fn();
  push.onReceive(received);

  emit(Notifications.addNotificationReceivedListener, tapOn(LINK).notification);

  expect(received).toHaveBeenCalledTimes(1);
});

test("a tap opens the notification's link", () => {
  const opened = listenForTaps();

  emit(
    Notifications.addNotificationResponseReceivedListener,
    tapOn({ ...LINK, fireAt: '2027-03-04T15:00:00.000Z' }),
  );

  expect(opened.mock.calls).toEqual([[LINK]]);
});

test.each([null, {}, { kind: 'unknown', id: '1' }])('a tap whose data is %j opens nothing', (data) => {
  const opened = listenForTaps();

  emit(Notifications.addNotificationResponseReceivedListener, tapOn(data));

  expect(opened).not.toHaveBeenCalled();
});

test('the tap that launched the app is opened', () => {
  launchByTapping(LINK);

  expect(listenForTaps()).toHaveBeenCalledWith(LINK);
});

test('the tap that launched the app is not opened a second time', () => {
  launchByTapping(LINK);
  listenForTaps();

  expect(listenForTaps()).not.toHaveBeenCalled();
});

test.each([
  ['onNewAddress', Notifications.addPushTokenListener],
  ['onReceive', Notifications.addNotificationReceivedListener],
  ['onOpen', Notifications.addNotificationResponseReceivedListener],
])('unsubscribing from %s removes the listener', (subscribe, addListener) => {
  const unsubscribe = push[subscribe](jest.fn());

  unsubscribe();

  expect(addListener.mock.results.at(-1).value.remove).toHaveBeenCalled();
});
