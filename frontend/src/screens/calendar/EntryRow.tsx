import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconWell } from '../../components/design/IconWell';
import { Pill } from '../../components/design/Pill';
import { Row } from '../../components/design/Row';
import { WaitingPill } from '../../components/feedback/WaitingPill';
import type { CalendarEntry } from '../../features/calendar/entry';
import { useIsWaiting, useRecord } from '../../hooks/useRecords';
import { dotted } from '../../i18n/formats';
import { openLink } from '../../navigation/open-link';
import { useFormats } from '../../providers/FormatsProvider';
import { useMe } from '../../providers/membership-context';
import { JobWeekPills } from '../jobs/JobWeekPills';
import { lookOf } from './entry-looks';

function useStatusPill({ link, week, isDone }: CalendarEntry): ReactNode {
  const { t } = useTranslation();
  const isWaiting = useIsWaiting(link.id);
  if (week) return <JobWeekPills week={week} />;
  if (isWaiting) return <WaitingPill />;
  return isDone ? <Pill icon="checkmark" tone="green" label={t('deadlines.done')} /> : null;
}

export function EntryRow({ entry }: { entry: CalendarEntry }): ReactNode {
  const { link, title, note, at, firstDay, lastDay, memberId } = entry;
  const { t } = useTranslation();
  const formats = useFormats();
  const navigation = useNavigation();
  const me = useMe();
  const member = useRecord('members', memberId);
  const pill = useStatusPill(entry);

  const name = memberId !== me.id && member?.displayName;
  const dates =
    firstDay !== lastDay &&
    t('calendar.dateRange', { first: formats.date(firstDay, 'day'), last: formats.date(lastDay, 'day') });
  return (
    <Row
      title={title}
      detail={dotted(name, note, at && formats.timeAt(at), dates)}
      leading={<IconWell {...lookOf(entry)} />}
      trailing={pill}
      onPress={() => openLink(navigation, link)}
    />
  );
}
