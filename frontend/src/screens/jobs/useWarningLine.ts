import type { JobWeek } from '@duckrow/domain/jobs/jobs';
import { needsWarning } from '@duckrow/domain/jobs/warnings';
import { weekdayOf } from '@duckrow/domain/time/dates';
import { dateAt } from '@duckrow/domain/time/zones';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useTime';
import { useFormats } from '../../providers/FormatsProvider';
import { useFamily } from '../../providers/membership-context';

/** When a week's warning will ring, with its day if that is not the due day. Null if it has rung or will not. */
export function useWarningLine(week: JobWeek): string | null {
  const { t } = useTranslation();
  const formats = useFormats();
  const { timezone } = useFamily();
  const now = useNow();
  if (!needsWarning(week) || week.warnAt <= now) return null;

  const date = dateAt(week.warnAt, timezone);
  const time = formats.timeAt(week.warnAt);
  if (date === dateAt(week.dueAt, timezone)) return t('jobs.warningAt', { time });
  return t('jobs.warningOn', { day: formats.weekday(weekdayOf(date)), time });
}
