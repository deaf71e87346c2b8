import { itemLinkSchema } from '@duckrow/domain/notifications';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { ChannelNames, LocalNotification, LocalNotifications } from '../local-notifications';

const HAS_ASKED = 'phone:asked-for-notifications';
const ANDROID_12 = 31;

// iOS silently keeps only 64, and Android throws at 500.
const CAPACITY = Platform.OS === 'ios' ? 60 : 200;

/** Without this, a notification that arrives while the app is open is not shown. */
export function showNotificationsWhileOpen(): void {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
}

async function setUpChannels({ reminders, updates }: ChannelNames): Promise<void> {
  const importance = Notifications.AndroidImportance.HIGH;
  await Notifications.setNotificationChannelAsync('reminders', { name: reminders, importance });
  await Notifications.setNotificationChannelAsync('updates', { name: updates, importance });
}

/** Keeps its own note of having asked, since Android reports "denied" before the first question too. */
async function askOnce(): Promise<void> {
  if (await AsyncStorage.getItem(HAS_ASKED)) return;
  await Notifications.requestPermissionsAsync();
  await AsyncStorage.setItem(HAS_ASKED, 'true');
}

async function isAllowed(): Promise<boolean> {
  const { status } = await Notifications.getPermissionsAsync();
  return status === Notifications.PermissionStatus.GRANTED;
}

/** The link, with the time beside it because iOS lists only an interval. A property list has no null. */
function toData({ link, fireAt }: LocalNotification): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries({ ...link, fireAt }).filter(([, value]) => typeof value === 'string'),
  );
}

function toLocalNotification({ identifier, content }: Notifications.NotificationRequest): LocalNotification {
  return {
    id: identifier,
    fireAt: String(content.data?.fireAt),
    title: content.title ?? '',
    body: content.body ?? '',
    link: itemLinkSchema.safeParse(content.data).data ?? null,
  };
}

function openExactAlarmSettings(): Promise<void> {
  return Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
}

export const localNotifications: LocalNotifications = {
  capacity: CAPACITY,

  async requestPermission(channels) {
    if (Platform.OS === 'android') await setUpChannels(channels);
    await askOnce();
    return isAllowed();
  },

  isAllowed,
  listScheduled: async () =>
    (await Notifications.getAllScheduledNotificationsAsync()).map(toLocalNotification),

  async schedule(notification) {
    const { id, title, body, fireAt } = notification;
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: toData(notification) },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: new Date(fireAt),
        channelId: 'reminders',
      },
    });
  },

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

  async clear() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  openExactAlarmSettings:
    Platform.OS === 'android' && Platform.Version >= ANDROID_12 ? openExactAlarmSettings : null,
};
