import type { JobWeek } from '@duckrow/domain/jobs/jobs';
import { labelOfWeek, wasLate } from '@duckrow/domain/jobs/progress';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/feedback/Notice';
import { useNow } from '../../../hooks/useTime';
import { useFormats } from '../../../providers/FormatsProvider';
import { useFamily } from '../../../providers/membership-context';
import { useDayBack } from '../useDayBack';

export function PauseNotice({ jobId }: { jobId: string }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const dayBack = useDayBack(jobId);
  if (!dayBack) return null;
  return (
    <Notice
      tone="purple"
      icon="pause-circle"
      message={t('jobs.week.paused', { date: formats.date(dayBack, 'day') })}
    />
  );
}

/** Says what a week's pill leaves open: why it is late, or whether a photo can be sent. */
export function WeekNotice({ week, isOpenForProof }: { week: JobWeek; isOpenForProof: boolean }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const label = labelOfWeek(week, useNow(), useFamily().timezone);

  if (label === 'excused') return <Notice tone="purple" message={t('jobs.week.excused')} />;
  if (label === 'toDo' && !isOpenForProof) return <Notice message={t('jobs.week.notYet')} />;
  if ((label === 'overdue' || label === 'missed') && isOpenForProof) {
    return <Notice tone="amber" icon="camera" message={t('jobs.week.stillOpen')} />;
  }
  if (week.firstPhotoAt && wasLate(week)) {
    const moment = formats.moment(week.firstPhotoAt);
    return <Notice tone="plain" icon="timer-outline" message={t('jobs.week.late', { moment })} />;
  }
  return null;
}
