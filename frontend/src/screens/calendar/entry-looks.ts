import type { IconName } from '../../components/design/Icon';
import type { CalendarEntry, EntryKind } from '../../features/calendar/entry';
import type { Tone } from '../../theme/colors';

interface Look {
  icon: IconName;
  tone: Tone;
}

export const KIND_LOOKS: Record<EntryKind, Look> = {
  job: { icon: 'repeat', tone: 'blue' },
  deadline: { icon: 'school', tone: 'amber' },
  reminder: { icon: 'alarm', tone: 'purple' },
  timetable: { icon: 'bag-handle', tone: 'plain' },
  countdown: { icon: 'balloon', tone: 'rose' },
  competition: { icon: 'trophy', tone: 'gold' },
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
