import { buildRota, type Rota } from '@duckrow/domain/jobs/rota';
import { useMemo } from 'react';
import { useRecords } from '../../hooks/useRecords';
import { useFamily, useMe } from '../../providers/membership-context';

/** The jobs and weeks that this member may see, unsent changes included. */
export function useRota(): Rota {
  const jobs = useRecords('jobs');
  const weeks = useRecords('jobWeeks');
  const { timezone } = useFamily();
  const { id, role } = useMe();
  return useMemo(() => buildRota(jobs, weeks, timezone, { id, role }), [jobs, weeks, timezone, id, role]);
}
