import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';
import { ZoneNotice } from '../../components/feedback/ZoneNotice';
import { useAppState } from '../../hooks/useAppState';
import { useServices } from '../../providers/client-context';
import { selectMayResetPassword } from '../../store/store';

/** Whatever is not as usual on this phone: unsent writes, no connection, no notifications, another time zone. */
export function HomeNotices(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { system } = useServices();
  const trouble = useAppState((state) => state.notificationTrouble);
  const isOffline = useAppState((state) => state.isOffline);
  const mayResetPassword = useAppState(selectMayResetPassword);
  const isStalled = useAppState((state) => state.isSendingStalled);
  const refused = useAppState((state) => state.outbox.filter((write) => write.state === 'refused').length);
  const waiting = useAppState((state) => state.outbox.filter((write) => write.state === 'waiting').length);
  const seeOutbox = { label: t('outbox.open'), onPress: () => navigation.navigate('Outbox') };
  const openSettings = { label: t('common.openSettings'), onPress: () => void system.openSettings() };

  return (
    <>
      {refused > 0 && (
        <Notice
          tone="red"
          icon="alert-circle"
          message={t('outbox.refusedCount', { count: refused })}
          action={seeOutbox}
        />
      )}
      {waiting > 0 && (isOffline || isStalled) && (
        <Notice
          tone="plain"
          icon="cloud-offline"
          message={t('outbox.waitingCount', { count: waiting })}
          action={seeOutbox}
        />
      )}
      {waiting === 0 && isOffline && <Notice tone="plain" icon="cloud-offline" message={t('home.offline')} />}
      {trouble === 'denied' && (
        <Notice
          tone="amber"
          icon="notifications-off"
          message={t('home.notificationsOff')}
          action={openSettings}
        />
      )}
      {trouble === 'push-failed' && !isOffline && (
        <Notice tone="amber" icon="notifications-off" message={t('home.pushFailed')} />
      )}
      {mayResetPassword && (
        <Notice
          icon="key"
          message={t('home.signedInByCode')}
          action={{ label: t('home.newPassword'), onPress: () => navigation.navigate('Password') }}
        />
      )}
      <ZoneNotice />
    </>
  );
}
