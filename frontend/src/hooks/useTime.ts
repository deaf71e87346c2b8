import type { PlainDate } from '@duckrow/domain/time/dates';
import type { Instant } from '@duckrow/domain/time/instants';
import { dateAt, wallClockAt } from '@duckrow/domain/time/zones';
import { useMemo } from 'react';
import { useServices } from '../providers/client-context';
import { useFamily } from '../providers/membership-context';
import { useAppState } from './useAppState';

/** The present, to the minute. */
export function useNow(): Instant {
  return useAppState((state) => state.now);
}

/** Today in the family's zone. */
export function useToday(): PlainDate {
  const now = useNow();
  const { timezone } = useFamily();
  return useMemo(() => dateAt(now, timezone), [now, timezone]);
}

/** The name of the family's zone, if its clocks show another time than this phone's. */
export function useOtherZoneName(): string | null {
  const now = useNow();
  const { timezone } = useFamily();
  const { system } = useServices();
  const here = wallClockAt(now, system.timeZone());
  const there = wallClockAt(now, timezone);
  return here.date === there.date && here.time === there.time ? null : timezone.replaceAll('_', ' ');
}
