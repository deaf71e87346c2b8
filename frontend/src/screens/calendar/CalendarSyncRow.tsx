import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconWell } from '../../components/design/IconWell';
import { SwitchRow } from '../../components/design/SwitchRow';
import { Notice } from '../../components/feedback/Notice';
import { readStopReason, switchCalendarSync } from '../../features/calendar/calendar-switch';
import { useAction } from '../../hooks/useAction';
import { useAppState } from '../../hooks/useAppState';
import { useClient } from '../../providers/client-context';
import { space } from '../../theme/layout';

/** The switch for the device calendar, with the reason under it when the sync has turned itself off. */
export function CalendarSyncRow(): ReactNode {
  const { t } = useTranslation();
  const client = useClient();
  const { storage, system } = client.services;
  const isOn = useAppState((state) => state.notes.syncsCalendar);
  const { data: stopReason, refetch } = useQuery({
    queryKey: ['calendar-stop-reason', isOn],
    queryFn: () => readStopReason(storage),
  });
  const openSettings = { label: t('common.openSettings'), onPress: useAction(system.openSettings).run };

  async function switchSync(isWanted: boolean): Promise<void> {
    await switchCalendarSync(client, isWanted);
    await refetch();
  }

  return (
    <View>
      <SwitchRow
        title={t('calendar.sync.title')}
        detail={t('calendar.sync.detail')}
        leading={<IconWell icon="calendar" tone="purple" />}
        isOn={isOn}
        onChange={switchSync}
      />
      {stopReason && (
        <View style={styles.reason}>
          <Notice
            tone="amber"
            message={t(`calendar.sync.${stopReason}`)}
            action={stopReason === 'denied' ? openSettings : undefined}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ reason: { paddingBottom: space.md } });
