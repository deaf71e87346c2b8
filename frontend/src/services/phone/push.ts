import { itemLinkSchema, pushAddressSchema, type PushAddress } from '@duckrow/domain/notifications';
import { SECOND } from '@duckrow/domain/time/instants';
import { getIosPushNotificationServiceEnvironmentAsync } from 'expo-application';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { PushService } from '../push';

const TOKEN_TIMEOUT = 15 * SECOND;

/** iOS never answers while it cannot reach Apple. A token that comes later arrives as a new address. */
function fetchToken(): Promise<Notifications.DevicePushToken> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('No push token arrived.')), TOKEN_TIMEOUT);
    Notifications.getDevicePushTokenAsync()
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });
}

async function findGateway(): Promise<PushAddress['gateway']> {
  if (Platform.OS === 'android') return 'fcm';
  // Read from the provisioning profile. A build from the App Store or TestFlight has none.
  const environment = await getIosPushNotificationServiceEnvironmentAsync();
  return environment === 'development' ? 'apns-sandbox' : 'apns';
}

async function toAddress(token: { data: unknown }): Promise<PushAddress> {
  return pushAddressSchema.parse({ token: token.data, gateway: await findGateway() });
}

export const push: PushService = {
  register: async () => toAddress(await fetchToken()),

  onNewAddress(handler) {
    const subscription = Notifications.addPushTokenListener((token) => void toAddress(token).then(handler));
    return () => subscription.remove();
  },

  onReceive(handler) {
    const subscription = Notifications.addNotificationReceivedListener(() => handler());
    return () => subscription.remove();
  },

  onOpen(handler) {
    function open({ notification }: Notifications.NotificationResponse): void {
      // The phone would hand the same tap to the next listener, and again after a reload.
      Notifications.clearLastNotificationResponse();
      const link = itemLinkSchema.safeParse(notification.request.content.data);
      if (link.success) handler(link.data);
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    const launchingTap = Notifications.getLastNotificationResponse();
    if (launchingTap) open(launchingTap);
    return () => subscription.remove();
  },
};
