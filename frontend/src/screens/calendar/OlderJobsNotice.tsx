import { firstCachedWeek } from '@duckrow/domain/jobs/mondays';
import type { PlainDate } from '@duckrow/domain/time/dates';
import { dateAt } from '@duckrow/domain/time/zones';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';
import { monthOf } from '../../features/calendar/month';
import { useRecords } from '../../hooks/useRecords';
import { useNow } from '../../hooks/useTime';
import { useFamily } from '../../providers/membership-context';

/** Shown for a month that had jobs in weeks which the phone no longer holds. */
export function OlderJobsNotice({ month }: { month: PlainDate }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timezone } = useFamily();
  const firstKnownWeek = firstCachedWeek(useNow(), timezone);
  const hadJobs = useRecords('jobs').some((job) => monthOf(dateAt(job.createdAt, timezone)) <= month);
  if (month >= firstKnownWeek || !hadJobs) return null;

  const action = { label: t('calendar.openJobs'), onPress: () => navigation.navigate('Jobs') };
  return <Notice tone="plain" message={t('calendar.olderJobs')} action={action} />;
}
