import { firstCachedWeek } from '@duckrow/domain/jobs/mondays';
import { listWeeks } from '@duckrow/domain/jobs/rota';
import { toSchoolDate, type SchoolDate } from '@duckrow/domain/periods';
import { reminderFiresOn } from '@duckrow/domain/reminders';
import { datesFrom, daysBetween, mondayOf } from '@duckrow/domain/time/dates';
import { dateAt, instantAt } from '@duckrow/domain/time/zones';
import { needsBagOn } from '@duckrow/domain/timetable';
import { listRecords } from '../../store/records';
import { rotaOf } from '../jobs/rota-of';
import type { Viewpoint } from '../mirrors/viewpoint';
import { allDay, overlaps, timedAt, type CalendarEntry, type DayRange } from './entry';

function jobEntries({ records, me, zone, now }: Viewpoint, range: DayRange): CalendarEntry[] {
  const rota = rotaOf(records, zone, me);
  // The phone does not hold earlier weeks, so the rota would take them all for missed.
  const firstKnownWeek = firstCachedWeek(now, zone);
  return listWeeks(rota, mondayOf(range.firstDay), mondayOf(range.lastDay))
    .filter((week) => week.weekOf >= firstKnownWeek && !week.paused)
    .map((week): CalendarEntry => ({
      ...timedAt(week.dueAt, zone),
      link: { kind: 'job', id: week.jobId, weekOf: week.weekOf },
      title: week.title,
      memberId: week.childId,
      week,
    }))
    .filter((entry) => overlaps(entry, range));
}

function reminderEntries({ records, zone }: Viewpoint, dates: SchoolDate[]): CalendarEntry[] {
  return listRecords(records, 'reminders').flatMap((reminder) =>
    dates
      .filter((date) => reminderFiresOn(reminder, date))
      .map(({ date }) => ({
        firstDay: date,
        lastDay: date,
        at: instantAt(date, reminder.time, zone),
        link: { kind: 'reminder', id: reminder.id },
        title: reminder.title,
        memberId: reminder.targetMemberId,
      })),
  );
}

function bagEntries({ records, t }: Viewpoint, dates: SchoolDate[]): CalendarEntry[] {
  const title = t('calendar.labels.bag');
  const separator = t('common.listSeparator');
  return listRecords(records, 'timetableDays').flatMap((day) =>
    dates
      .filter((date) => needsBagOn(day, date))
      .map(({ date }) => ({
        ...allDay(date),
        link: { kind: 'timetable', id: day.id },
        title,
        note: day.items.join(separator),
        memberId: day.childId,
      })),
  );
}

/** Jobs, reminders and bags. The last two keep no record of their past, so they start today. */
export function listWeeklyEntries(viewpoint: Viewpoint, range: DayRange): CalendarEntry[] {
  const periods = listRecords(viewpoint.records, 'termPeriods');
  const today = dateAt(viewpoint.now, viewpoint.zone);
  const dates = datesFrom(range.firstDay, daysBetween(range.firstDay, range.lastDay) + 1)
    .filter((date) => date >= today)
    .map((date) => toSchoolDate(date, periods));
  return [
    ...jobEntries(viewpoint, range),
    ...reminderEntries(viewpoint, dates),
    ...bagEntries(viewpoint, dates),
  ];
}
