import { weekAt } from '@duckrow/domain/jobs/mondays';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/design/Screen';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { FailureNotice } from '../../../components/feedback/FailureNotice';
import { GoneScreen } from '../../../components/feedback/GoneScreen';
import { Spinner } from '../../../components/feedback/Spinner';
import { weekThatMatters } from '../../../features/jobs/week-that-matters';
import { useRecord } from '../../../hooks/useRecords';
import { useNow } from '../../../hooks/useTime';
import type { ScreenProps } from '../../../navigation/stack';
import { useIsParent } from '../../../providers/membership-context';
import { useRota } from '../useRota';
import { useWeeksOf } from '../useWeeksOf';
import { WeekDetails } from './WeekDetails';

export function JobWeekScreen({ route, navigation }: ScreenProps<'JobWeek'>): ReactNode {
  const { jobId, weekOf: namedWeek } = route.params;
  const { t } = useTranslation();
  const isParent = useIsParent();
  const rota = useRota();
  const now = useNow();
  const job = useRecord('jobs', jobId);
  const weekOf = namedWeek ?? (job && weekThatMatters(rota, job, now)?.weekOf);
  const { weeks, isLoading, error, retry } = useWeeksOf(rota, weekOf ?? weekAt(now, rota.zone));
  const week = weeks.find((each) => each.jobId === jobId);

  // Sending a photo changes which week matters, and the screen must not jump to that one.
  useEffect(() => {
    if (weekOf !== namedWeek) navigation.setParams({ weekOf });
  }, [weekOf, namedWeek, navigation]);

  if (week) {
    return (
      <WeekDetails
        key={week.id}
        rota={rota}
        job={job}
        week={week}
        onOpenWeek={(chosen) => navigation.setParams({ weekOf: chosen })}
      />
    );
  }
  if (isLoading || error) {
    return (
      <Screen title={t('jobs.job')}>
        {isLoading ? <Spinner /> : <FailureNotice error={error} onRetry={retry} />}
      </Screen>
    );
  }
  if (!job) return <GoneScreen title={t('jobs.job')} />;
  return (
    <Screen title={job.title}>
      <EmptyState
        message={t(isParent ? 'errors.no-such-week' : 'errors.not-your-turn')}
        action={{ label: t('jobs.week.seeJob'), onPress: () => navigation.setParams({ weekOf: undefined }) }}
      />
    </Screen>
  );
}
