import type { Deadline } from '@duckrow/domain/deadlines';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../components/design/Pill';
import { WaitingPill } from '../../components/feedback/WaitingPill';
import { useIsWaiting } from '../../hooks/useRecords';
import { useNow } from '../../hooks/useTime';

/** Null for a deadline that is simply still to come, so that its row can show a chevron instead. */
export function useDeadlinePill({ id, type, dueAt, done }: Deadline): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const isWaiting = useIsWaiting(id);
  if (isWaiting) return <WaitingPill />;
  if (done) return <Pill icon="checkmark" tone="green" label={t('deadlines.done')} />;
  if (dueAt < now) return <Pill icon="time" tone="amber" label={t(`deadlines.past.${type}`)} />;
  return null;
}
