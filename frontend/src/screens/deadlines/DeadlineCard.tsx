import type { Deadline } from '@duckrow/domain/deadlines';
import { weekdayOf } from '@duckrow/domain/time/dates';
import { wallClockAt } from '@duckrow/domain/time/zones';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/design/Card';
import { IconWell } from '../../components/design/IconWell';
import { Row } from '../../components/design/Row';
import { describeOffset } from '../../features/deadlines/offsets';
import { useRecord } from '../../hooks/useRecords';
import { dotted } from '../../i18n/formats';
import { useFormats } from '../../providers/FormatsProvider';
import { useFamily, useIsParent } from '../../providers/membership-context';
import { DeadlineWell } from './DeadlineWell';
import { useDeadlinePill } from './useDeadlinePill';

/** What is due, when, and with which reminders. */
export function DeadlineCard({ deadline }: { deadline: Deadline }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const isParent = useIsParent();
  const child = useRecord('members', deadline.childId);
  const pill = useDeadlinePill(deadline);
  const due = wallClockAt(deadline.dueAt, useFamily().timezone);
  const offsets = deadline.offsetsMin.map((offsetMin) => describeOffset(offsetMin, t));

  return (
    <Card hasRows>
      <Row
        leading={<DeadlineWell type={deadline.type} />}
        title={deadline.title}
        detail={dotted(isParent && child?.displayName, deadline.subject)}
        trailing={pill}
      />
      <Row
        leading={<IconWell icon="calendar" tone="rose" />}
        title={formats.date(due.date, 'full')}
        detail={dotted(formats.weekday(weekdayOf(due.date)), formats.time(due.time))}
      />
      <Row
        leading={<IconWell icon="alarm" tone="blue" />}
        title={t('deadlineAlerts.title')}
        detail={offsets.length > 0 ? formats.list(offsets) : t('deadlineAlerts.none')}
      />
    </Card>
  );
}
