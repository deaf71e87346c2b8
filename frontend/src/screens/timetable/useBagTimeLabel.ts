import type { TimeOfDay } from '@duckrow/domain/time/dates';
import { ringsSameMorning } from '@duckrow/domain/timetable';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../providers/FormatsProvider';

/** Says when a bag reminder rings: the evening before, or that morning. */
export function useBagTimeLabel(remindAt: TimeOfDay): string {
  const { t } = useTranslation();
  const formats = useFormats();
  const when = ringsSameMorning(remindAt) ? 'sameMorning' : 'dayBefore';
  return t(`timetable.when.${when}`, { time: formats.time(remindAt) });
}
