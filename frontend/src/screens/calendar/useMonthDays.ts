import type { PlainDate } from '@duckrow/domain/time/dates';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ENTRY_KINDS, type EntryKind } from '../../features/calendar/entry';
import { listDays, type CalendarDay } from '../../features/calendar/month';
import { useAppState } from '../../hooks/useAppState';
import { useNow } from '../../hooks/useTime';
import { useServices } from '../../providers/client-context';
import { useFamily, useMe } from '../../providers/membership-context';

/** With no kind picked, the days hold every kind. */
export function useMonthDays(month: PlainDate, kinds: EntryKind[]): CalendarDay[] {
  const { t } = useTranslation();
  const { system } = useServices();
  const records = useAppState((state) => state.records);
  const me = useMe();
  const zone = useFamily().timezone;
  const now = useNow();
  return useMemo(() => {
    const viewpoint = { records, me, zone, now, t, uses24HourClock: system.uses24HourClock() };
    return listDays(viewpoint, month, kinds.length > 0 ? kinds : ENTRY_KINDS);
  }, [records, me, zone, now, t, system, month, kinds]);
}
