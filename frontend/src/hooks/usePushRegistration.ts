import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { registerForPush, sendPushAddress } from '../features/notifications/push-registration';
import { useClient } from '../providers/client-context';
import { useAppState } from './useAppState';

/** Asks for leave to notify, and keeps the server's address for this phone current. */
export function usePushRegistration(): void {
  const { t } = useTranslation();
  const client = useClient();
  const isOffline = useAppState((state) => state.isOffline);

  useEffect(() => {
    const channels = { reminders: t('channels.reminders'), updates: t('channels.updates') };
    void registerForPush(client, client.services.notifications.requestPermission(channels));
  }, [client, t, isOffline]);

  useEffect(() => {
    const { push, notifications, system } = client.services;
    const subscriptions = [
      push.onNewAddress((address) => void sendPushAddress(client, address)),
      push.onReceive(() => void client.session.connection?.catchUp()),
      // The user may have come back from the phone's settings.
      system.onActiveChange((isActive) => {
        if (isActive) void registerForPush(client, notifications.isAllowed());
      }),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [client]);
}
