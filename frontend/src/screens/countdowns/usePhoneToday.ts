import type { PlainDate } from '@duckrow/domain/time/dates';
import { dateAt } from '@duckrow/domain/time/zones';
import { useMemo } from 'react';
import { useNow } from '../../hooks/useTime';
import { useServices } from '../../providers/client-context';

/** Today where this phone is. Countdowns go by it, so that a birthday abroad begins at midnight there. */
export function usePhoneToday(): PlainDate {
  const now = useNow();
  const { system } = useServices();
  return useMemo(() => dateAt(now, system.timeZone()), [now, system]);
}
