import type { Job } from '@duckrow/domain/jobs/jobs';
import { whoIsNext, type Rota } from '@duckrow/domain/jobs/rota';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../hooks/useRecords';
import { useNow } from '../../hooks/useTime';
import { dotted } from '../../i18n/formats';
import { useMe } from '../../providers/membership-context';

/** "Takes turns · Leo is next", or "Every week" for a job that one child has alone. */
export function useTurnsLine(rota: Rota, job: Job): string {
  const { t } = useTranslation();
  const me = useMe();
  const next = useRecord('members', whoIsNext(rota, job, useNow()));
  if (job.childIds.length < 2 || !next) return t('jobs.everyWeek');
  const whoNext = next.id === me.id ? t('jobs.youAreNext') : t('jobs.isNext', { name: next.displayName });
  return dotted(t('jobs.takesTurns'), whoNext);
}
