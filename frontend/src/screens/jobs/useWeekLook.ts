import type { JobWeek } from '@duckrow/domain/jobs/jobs';
import { labelOfWeek, type WeekLabel } from '@duckrow/domain/jobs/progress';
import { useTranslation } from 'react-i18next';
import type { PillProps } from '../../components/design/Pill';
import { useNow } from '../../hooks/useTime';
import { useFamily, useMe } from '../../providers/membership-context';
import { STATUS_LOOKS } from '../proof/ProofStatusPill';

/** How a week stands, in the reader's words. No two share an icon, since a small mark shows no word. */
export function useWeekLook(): (week: JobWeek) => PillProps {
  const { t } = useTranslation();
  const { role } = useMe();
  const { timezone } = useFamily();
  const now = useNow();

  const looks: Record<WeekLabel, PillProps> = {
    toDo: { ...STATUS_LOOKS.open, label: t(`status.${role}.open`) },
    sent: { ...STATUS_LOOKS.submitted, label: t(`status.${role}.submitted`) },
    approved: { ...STATUS_LOOKS.approved, label: t(`status.${role}.approved`) },
    declined: { ...STATUS_LOOKS.declined, label: t(`status.${role}.declined`) },
    overdue: { icon: 'alert', tone: 'red', label: t('jobs.label.overdue') },
    missed: { icon: 'close', tone: 'red', label: t('jobs.label.missed') },
    sentLate: { icon: 'hourglass', tone: 'blue', label: t('jobs.label.sentLate') },
    approvedLate: { icon: 'timer-outline', tone: 'green', label: t('jobs.label.approvedLate') },
    excused: { icon: 'remove', tone: 'purple', label: t('jobs.label.excused') },
    paused: { icon: 'pause', tone: 'purple', label: t('jobs.label.paused') },
  };
  return (week) => looks[labelOfWeek(week, now, timezone)];
}
