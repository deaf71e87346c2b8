import type { JobWeek } from '@duckrow/domain/jobs/jobs';
import { firstCachedWeek } from '@duckrow/domain/jobs/mondays';
import { listWeeks, type Rota } from '@duckrow/domain/jobs/rota';
import type { PlainDate } from '@duckrow/domain/time/dates';
import { useQuery } from '@tanstack/react-query';
import { useNow } from '../../hooks/useTime';
import { useClient } from '../../providers/client-context';

interface WeeksOfMonday {
  weeks: JobWeek[];
  isLoading: boolean;
  error: Error | null;
  retry: () => void;
}

/** Every job's week of one Monday: from the phone, or from the server when it is older than the cache. */
export function useWeeksOf(rota: Rota, weekOf: PlainDate): WeeksOfMonday {
  const { api } = useClient();
  const isCached = weekOf >= firstCachedWeek(useNow(), rota.zone);
  const query = useQuery({
    // A deleted job takes its weeks along, so the answer is asked for again when the jobs change in number.
    queryKey: ['/job-weeks', weekOf, rota.jobs.length],
    queryFn: ({ signal }) => api<JobWeek[]>({ method: 'GET', url: '/job-weeks', params: { weekOf }, signal }),
    enabled: !isCached,
  });
  const retry = (): void => void query.refetch();
  if (isCached) return { weeks: listWeeks(rota, weekOf), isLoading: false, error: null, retry };

  // An old week stays on the phone while its photo waits, and that copy follows the verdict.
  const held = rota.stored.get(weekOf) ?? [];
  const fetched = (query.data ?? []).filter(({ id }) => !held.some((week) => week.id === id));
  return { weeks: [...held, ...fetched], isLoading: query.isLoading, error: query.error, retry };
}
