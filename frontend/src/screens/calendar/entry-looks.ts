import type { IconName } from '../../components/design/Icon';
import type { CalendarEntry, EntryKind } from '../../features/calendar/entry';
import type { Tone } from '../../theme/colors';
import { FEATURE_LOOKS } from '../../theme/feature-looks';

interface Look {
  icon: IconName;
  tone: Tone;
}

export const KIND_LOOKS: Record<EntryKind, Look> = {
  job: FEATURE_LOOKS.jobs,
  deadline: FEATURE_LOOKS.deadlines,
  reminder: FEATURE_LOOKS.reminders,
  countdown: FEATURE_LOOKS.countdowns,
  // In their usual tones, the dots of these two would pass for a job's and a deadline's.
  timetable: { ...FEATURE_LOOKS.bag, tone: 'plain' },
  competition: { ...FEATURE_LOOKS.competitions, tone: 'gold' },
  period: { icon: 'calendar', tone: 'blue' },
  book: { icon: 'book', tone: 'green' },
};

const HOLIDAY_LOOK: Look = { icon: 'sunny', tone: 'gold' };

/** A row has the tone of its dot in the month, so the list is the month's key. */
export function lookOf({ link, week, periodKind }: CalendarEntry): Look {
  if (periodKind === 'holiday') return HOLIDAY_LOOK;
  const look = KIND_LOOKS[link.kind];
  return week ? { ...look, icon: week.icon } : look;
}
