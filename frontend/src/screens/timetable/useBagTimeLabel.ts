import type { TimeOfDay } from '@duckrow/domain/time/dates';
import { ringsSameMorning } from '@duckrow/domain/timetable';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../providers/FormatsProvider';

const EVENING = '17:00';

function partOfDay(remindAt: TimeOfDay): 'sameMorning' | 'afternoonBefore' | 'eveningBefore' {
  if (ringsSameMorning(remindAt)) return 'sameMorning';
  return remindAt < EVENING ? 'afternoonBefore' : 'eveningBefore';
}

/** Says when a bag reminder rings: the day before, or that morning. */
export function useBagTimeLabel(remindAt: TimeOfDay): string {
  const { t } = useTranslation();
  const formats = useFormats();
  return t(`timetable.when.${partOfDay(remindAt)}`, { time: formats.time(remindAt) });
}
