import { shiftDate } from '@duckrow/domain/time/dates';
import { addTime, MINUTE } from '@duckrow/domain/time/instants';
import { dateAt } from '@duckrow/domain/time/zones';
import { dotted } from '../../i18n/formats';
import type { DeviceEvent } from '../../services/device-calendar';
import { nameIfOther, type Viewpoint } from '../mirrors/viewpoint';
import { listDatedEntries } from './dated-entries';
import { idOfEntry, type CalendarEntry, type DayRange } from './entry';
import { listWeeklyEntries } from './weekly-entries';

// Each occurrence of a weekly item is an event of its own, so those reach less far.
const WEEKLY_DAYS = { back: 0, ahead: 28 };
const DATED_DAYS = { back: 56, ahead: 366 };

const EVENT_LENGTH = 15 * MINUTE;

function toEvent(entry: CalendarEntry, viewpoint: Viewpoint): DeviceEvent {
  const { at, firstDay, lastDay } = entry;
  return {
    title: dotted(nameIfOther(entry.memberId, viewpoint), entry.title, entry.note),
    when: at ? { startsAt: at, endsAt: addTime(at, EVENT_LENGTH) } : { firstDay, lastDay },
  };
}

/** What the device's calendar should hold. A key names an entry with its words and times, so an edit gives a new key. */
export function planEvents(viewpoint: Viewpoint): Map<string, DeviceEvent> {
  const today = dateAt(viewpoint.now, viewpoint.zone);
  const aroundToday = ({ back, ahead }: typeof DATED_DAYS): DayRange => ({
    firstDay: shiftDate(today, -back),
    lastDay: shiftDate(today, ahead),
  });
  const entries = [
    ...listDatedEntries(viewpoint, aroundToday(DATED_DAYS)),
    ...listWeeklyEntries(viewpoint, aroundToday(WEEKLY_DAYS)).filter(({ week }) => !week?.excused),
  ];

  return new Map(
    entries.map((entry) => {
      const event = toEvent(entry, viewpoint);
      return [`${idOfEntry(entry)} ${entry.at ?? entry.lastDay} ${event.title}`, event];
    }),
  );
}
