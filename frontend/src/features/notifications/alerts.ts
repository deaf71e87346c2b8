import { deadlineAlerts, type Deadline } from '@duckrow/domain/deadlines';
import type { JobWeek } from '@duckrow/domain/jobs/jobs';
import { warningsBetween } from '@duckrow/domain/jobs/warnings';
import type { ItemLink } from '@duckrow/domain/notifications';
import { toSchoolDate, type SchoolDate } from '@duckrow/domain/periods';
import { reminderFiresOn, type Reminder } from '@duckrow/domain/reminders';
import { datesFrom, daysBetween, shiftDate } from '@duckrow/domain/time/dates';
import type { Instant } from '@duckrow/domain/time/instants';
import { dateAt, instantAt } from '@duckrow/domain/time/zones';
import { bagReminderAt, type TimetableDay } from '@duckrow/domain/timetable';
import { listRecords, type Records } from '../../store/records';
import { rotaOf } from '../jobs/rota-of';

type Subject =
  | { topic: 'jobs'; week: JobWeek }
  | { topic: 'reminders'; reminder: Reminder }
  | { topic: 'bag'; day: TimetableDay }
  | { topic: 'deadlines'; deadline: Deadline };

/** One ring for one member, before it has any words. */
export type Alert = Subject & { fireAt: Instant; memberId: string; link: ItemLink };

interface Span {
  zone: string;
  from: Instant;
  until: Instant;
}

function alertsOfJobs(records: Records, { zone, from, until }: Span): Alert[] {
  const rota = rotaOf(records, zone);
  return warningsBetween(rota, from, until).map((week) => ({
    topic: 'jobs',
    week,
    fireAt: week.warnAt,
    memberId: week.childId,
    link: { kind: 'job', id: week.jobId, weekOf: week.weekOf },
  }));
}

function alertsOfReminder(reminder: Reminder, dates: SchoolDate[], zone: string): Alert[] {
  return dates
    .filter((date) => reminderFiresOn(reminder, date))
    .map(({ date }) => ({
      topic: 'reminders',
      reminder,
      fireAt: instantAt(date, reminder.time, zone),
      memberId: reminder.targetMemberId,
      link: { kind: 'reminder', id: reminder.id },
    }));
}

function alertsOfBag(day: TimetableDay, dates: SchoolDate[], zone: string): Alert[] {
  return dates
    .flatMap((date) => bagReminderAt(day, date, zone) ?? [])
    .map((fireAt) => ({
      topic: 'bag',
      day,
      fireAt,
      memberId: day.childId,
      link: { kind: 'timetable', id: day.id },
    }));
}

function alertsOfDeadline(deadline: Deadline, from: Instant): Alert[] {
  return deadlineAlerts(deadline, from).map((fireAt) => ({
    topic: 'deadlines',
    deadline,
    fireAt,
    memberId: deadline.childId,
    link: { kind: 'deadline', id: deadline.id },
  }));
}

/** Runs a day past the span, since a bag rings the evening before. */
function schoolDatesOf(records: Records, { zone, from, until }: Span): SchoolDate[] {
  const periods = listRecords(records, 'termPeriods');
  const first = dateAt(from, zone);
  const last = shiftDate(dateAt(until, zone), 1);
  return datesFrom(first, daysBetween(first, last) + 1).map((date) => toSchoolDate(date, periods));
}

/** All that rings for anyone after `from` and no later than `until`, in no order. */
export function listAlerts(records: Records, span: Span): Alert[] {
  const { zone, from, until } = span;
  const dates = schoolDatesOf(records, span);
  return [
    ...alertsOfJobs(records, span),
    ...listRecords(records, 'reminders').flatMap((reminder) => alertsOfReminder(reminder, dates, zone)),
    ...listRecords(records, 'timetableDays').flatMap((day) => alertsOfBag(day, dates, zone)),
    ...listRecords(records, 'deadlines').flatMap((deadline) => alertsOfDeadline(deadline, from)),
  ].filter(({ fireAt }) => fireAt > from && fireAt <= until);
}
