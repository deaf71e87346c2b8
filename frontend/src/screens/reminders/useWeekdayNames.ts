import { WEEKDAYS } from '@duckrow/domain/time/dates';
import { SCHOOL_WEEKDAYS } from '@duckrow/domain/timetable';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../providers/FormatsProvider';

/** "Mon, Thu", or "Every day". */
export function useWeekdayNames(weekdays: number[]): string {
  const { t } = useTranslation();
  const formats = useFormats();
  if (weekdays.length === WEEKDAYS.length) return t('reminders.everyDay');
  if (weekdays.join() === SCHOOL_WEEKDAYS.join()) return t('reminders.mondayToFriday');
  const style = weekdays.length === 1 ? 'long' : 'short';
  return formats.list(weekdays.map((weekday) => formats.weekday(weekday, style)));
}
