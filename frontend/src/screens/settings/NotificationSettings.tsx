import type { MemberEdit } from '@duckrow/domain/members';
import { NOTIFICATION_TOPICS } from '@duckrow/domain/notifications';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/design/Card';
import { IconWell } from '../../components/design/IconWell';
import { Row } from '../../components/design/Row';
import { Section } from '../../components/design/Section';
import { SwitchRow } from '../../components/design/SwitchRow';
import { Notice } from '../../components/feedback/Notice';
import { toggled } from '../../components/forms/toggled';
import { useAction } from '../../hooks/useAction';
import { useAppState } from '../../hooks/useAppState';
import { useClient } from '../../providers/client-context';
import { useIsParent, useMe } from '../../providers/membership-context';
import { FEATURE_LOOKS } from '../../theme/feature-looks';

export function NotificationSettings(): ReactNode {
  const { t } = useTranslation();
  const { outbox, services } = useClient();
  const me = useMe();
  const isParent = useIsParent();
  const areDenied = useAppState((state) => state.notificationTrouble === 'denied');
  const { openExactAlarmSettings } = services.notifications;
  const edit = (changes: MemberEdit): Promise<void> => outbox.add('editMember', { id: me.id, changes });
  const leaveApp = useAction((open: () => Promise<void>) => open());
  // Only parents are told when someone joins.
  const topics = NOTIFICATION_TOPICS.filter((topic) => isParent || topic !== 'family');

  return (
    <Section title={t('settings.notifications')}>
      {areDenied && (
        <Notice
          icon="notifications-off"
          tone="amber"
          message={t('home.notificationsOff')}
          action={{
            label: t('common.openSettings'),
            onPress: () => leaveApp.run(services.system.openSettings),
          }}
        />
      )}
      <Card hasRows>
        {openExactAlarmSettings && (
          <Row
            title={t('settings.exactAlarms')}
            detail={t('settings.exactAlarmsDetail')}
            leading={<IconWell icon="time" tone="rose" />}
            onPress={() => leaveApp.run(openExactAlarmSettings)}
          />
        )}
        {topics.map((topic) => (
          <SwitchRow
            key={topic}
            title={t(`settings.topic.${topic}`)}
            leading={<IconWell {...FEATURE_LOOKS[topic]} />}
            isOn={!me.mutedTopics.includes(topic)}
            onChange={() => edit({ mutedTopics: toggled(me.mutedTopics, topic) })}
          />
        ))}
        {isParent && (
          <SwitchRow
            title={t('settings.hearsChildren')}
            detail={t('settings.hearsChildrenDetail')}
            leading={<IconWell icon="notifications" tone="purple" />}
            isOn={me.hearsChildren}
            onChange={(hearsChildren) => edit({ hearsChildren })}
          />
        )}
      </Card>
    </Section>
  );
}
