import { shiftDate, type PlainDate } from '@duckrow/domain/time/dates';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../../hooks/useTime';
import { useFormats } from '../../../providers/FormatsProvider';

const HALF_A_YEAR_IN_DAYS = 180;

/** A week's Monday and Sunday, with the year once the week is long past. */
export function useWeekSpan(weekOf: PlainDate): string {
  const { t } = useTranslation();
  const formats = useFormats();
  const isLongPast = weekOf < shiftDate(useToday(), -HALF_A_YEAR_IN_DAYS);
  return t('jobs.weekSpan', {
    first: formats.date(weekOf, isLongPast ? 'day' : 'shortDay'),
    last: formats.date(shiftDate(weekOf, 6), isLongPast ? 'full' : 'shortDay'),
  });
}
