import type { JobWeek } from '@duckrow/domain/jobs/jobs';
import { needsWarning } from '@duckrow/domain/jobs/warnings';
import { HOUR, MINUTE, timeBetween } from '@duckrow/domain/time/instants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Inline } from '../../components/design/Inline';
import { Pill } from '../../components/design/Pill';
import { WaitingPill } from '../../components/feedback/WaitingPill';
import { keptFileName } from '../../features/media/kept-path';
import { useIsWaiting } from '../../hooks/useRecords';
import { useNow } from '../../hooks/useTime';
import { useWeekLook } from './useWeekLook';

const DUE_SOON = 12 * HOUR;

/** How a week stands, or the time left when it is due soon. */
function StandingPill({ week }: { week: JobWeek }): ReactNode {
  const { t } = useTranslation();
  const lookOf = useWeekLook();
  const timeLeft = timeBetween(useNow(), week.dueAt);
  const isDueSoon = needsWarning(week) && timeLeft > 0 && timeLeft <= DUE_SOON;

  if (week.photoPath && keptFileName(week.photoPath)) return <WaitingPill hasFile />;
  if (!isDueSoon) return <Pill {...lookOf(week)} />;

  const label =
    timeLeft < HOUR
      ? t('jobs.label.inMinutes', { minutes: Math.ceil(timeLeft / MINUTE) })
      : t('jobs.label.inHours', { hours: Math.round(timeLeft / HOUR) });
  return <Pill icon="alarm" tone="amber" label={label} />;
}

/** An unsent change is marked beside the standing, so that a week excused offline still reads as excused. */
export function JobWeekPills({ week }: { week: JobWeek }): ReactNode {
  const isJobWaiting = useIsWaiting(week.jobId);
  const isWeekWaiting = useIsWaiting(week.id);
  return (
    <Inline style={styles.pills}>
      <StandingPill week={week} />
      {(isJobWaiting || isWeekWaiting) && <WaitingPill />}
    </Inline>
  );
}

const styles = StyleSheet.create({ pills: { maxWidth: '100%' } });
