import type { Reminder } from '@duckrow/domain/reminders';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/design/Row';
import { useRecord } from '../../hooks/useRecords';
import { dotted } from '../../i18n/formats';
import { useIsParent } from '../../providers/membership-context';
import { ReminderStatus } from './ReminderStatus';
import { ReminderWell } from './ReminderWell';
import { useWeekdayNames } from './useWeekdayNames';

export function ReminderRow({ reminder }: { reminder: Reminder }): ReactNode {
  const { id, title, scope } = reminder;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isParent = useIsParent();
  const target = useRecord('members', reminder.targetMemberId);
  const days = useWeekdayNames(reminder.weekdays);
  return (
    <Row
      leading={<ReminderWell reminder={reminder} />}
      title={title}
      detail={dotted(
        isParent && target?.displayName,
        days,
        scope !== 'always' && t(`reminders.scope.${scope}`),
      )}
      trailing={<ReminderStatus reminder={reminder} />}
      onPress={() => navigation.navigate('Reminder', { id })}
    />
  );
}
