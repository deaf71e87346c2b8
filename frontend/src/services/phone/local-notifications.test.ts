import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { localNotifications, showNotificationsWhileOpen } from './local-notifications';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  PermissionStatus: { GRANTED: 'granted' },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(async () => ({ status: 'granted', granted: true })),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const CHANNELS = { reminders: 'Erinnerungen', updates: 'Neuigkeiten' };

function warning(changes = {}) {
  return {
    id: 'job:bins:2027-03-01',
    fireAt: '2027-03-04T15:00:00.000Z',
    title: 'Put the bins out',
    body: 'Due at 18:00',
    link: { kind: 'job', id: 'bins', weekOf: '2027-03-01' },
    ...changes,
  };
}

async function requestFor(notification) {
  await localNotifications.schedule(notification);
  return Notifications.scheduleNotificationAsync.mock.lastCall[0];
}

function loadOn(OS, Version) {
  let loaded;
  jest.isolateModules(() => {
    const Linking = { sendIntent: jest.fn() };
    jest.doMock('react-native', () => ({ Linking, Platform: { OS, Version } }));
    loaded = { Linking, ...jest.requireActual('./local-notifications').localNotifications };
  });
  jest.dontMock('react-native');
  return loaded;
}

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
});

test('a notification is scheduled for its instant, with sound, on the reminders channel', async () => {
  expect(await requestFor(warning())).toMatchObject({
    identifier: 'job:bins:2027-03-01',
    content: { title: 'Put the bins out', body: 'Due at 18:00', sound: true },
    trigger: { type: 'date', date: new Date('2027-03-04T15:00:00Z'), channelId: 'reminders' },
  });
});

test.each([
  ['with a link', warning()],
  ['without a link', warning({ link: null })],
])('a notification %s is listed as it was scheduled', async (_name, notification) => {
  const { identifier, content } = await requestFor(notification);
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier, content }]);

  expect(await localNotifications.listScheduled()).toEqual([notification]);
});

test("a notification's data is its link and its time, with no null", async () => {
  const { content } = await requestFor(warning({ link: { kind: 'task', id: 'tidy', weekOf: null } }));

  expect(content.data).toStrictEqual({ kind: 'task', id: 'tidy', fireAt: '2027-03-04T15:00:00.000Z' });
});

test('a notification is cancelled by its id', async () => {
  await localNotifications.cancel('job:bins:2027-03-01');

  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('job:bins:2027-03-01');
});

test('clearing removes the delivered notifications as well as the scheduled ones', async () => {
  await localNotifications.clear();

  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test('only Android gets channels, and has them by the time that it asks', async () => {
  let channelsWhenAsked;
  Notifications.requestPermissionsAsync.mockImplementationOnce(() => {
    channelsWhenAsked = Object.fromEntries(Notifications.setNotificationChannelAsync.mock.calls);
  });

  await localNotifications.requestPermission(CHANNELS);

  const android = {
    reminders: { name: 'Erinnerungen', importance: 6 },
    updates: { name: 'Neuigkeiten', importance: 6 },
  };
  expect(channelsWhenAsked).toEqual(Platform.select({ android, ios: {} }));
});

test('the user is asked only once', async () => {
  await localNotifications.requestPermission(CHANNELS);
  await localNotifications.requestPermission(CHANNELS);

  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('notifications that are switched off in the settings are not allowed, whatever the permission', async () => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ status: 'denied', granted: true });

  expect(await localNotifications.isAllowed()).toBe(false);
});

test('a notification shows and rings while the app is open', async () => {
  showNotificationsWhileOpen();

  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
  });
});

test("the capacity is below the platform's own limit", () => {
  expect(localNotifications.capacity).toBeLessThan(Platform.select({ ios: 64, android: 500 }));
});

test('Android 12 offers the settings page for exact alarms', async () => {
  const { openExactAlarmSettings, Linking } = loadOn('android', 31);

  await openExactAlarmSettings();

  expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
});

test.each([
  ['android', 30],
  ['ios', '26.0'],
])('%s %s has no settings page for exact alarms', (OS, Version) => {
  expect(loadOn(OS, Version).openExactAlarmSettings).toBeNull();
});
