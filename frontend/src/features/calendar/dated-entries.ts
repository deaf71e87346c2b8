import { occurrencesBetween } from '@duckrow/domain/countdowns';
import { dateAt } from '@duckrow/domain/time/zones';
import { dotted } from '../../i18n/formats';
import { listRecords } from '../../store/records';
import type { Viewpoint } from '../mirrors/viewpoint';
import { allDay, covers, overlaps, timedAt, type CalendarEntry, type DayRange } from './entry';

function deadlineEntries({ records, zone, t }: Viewpoint): CalendarEntry[] {
  const notes = { assignment: t('calendar.labels.assignment'), test: t('calendar.labels.test') };
  return listRecords(records, 'deadlines').map((deadline) => ({
    ...timedAt(deadline.dueAt, zone),
    link: { kind: 'deadline', id: deadline.id },
    title: dotted(deadline.subject, deadline.title),
    note: notes[deadline.type],
    memberId: deadline.childId,
    isDone: deadline.done,
  }));
}

function countdownEntries({ records }: Viewpoint, { firstDay, lastDay }: DayRange): CalendarEntry[] {
  return listRecords(records, 'countdowns').flatMap((countdown) =>
    occurrencesBetween(countdown, firstDay, lastDay).map((date) => ({
      ...allDay(date),
      link: { kind: 'countdown', id: countdown.id },
      title: countdown.title,
      memberId: null,
    })),
  );
}

/** A race to a target has no date until someone has won it. */
function competitionEntries({ records, zone, t }: Viewpoint): CalendarEntry[] {
  const note = t('calendar.labels.competitionEnd');
  return listRecords(records, 'competitions').flatMap(({ id, name, endsAt, finishedAt }) => {
    const end = finishedAt ?? endsAt;
    if (!end) return [];
    return {
      ...allDay(dateAt(end, zone)),
      link: { kind: 'competition', id },
      title: name,
      note,
      memberId: null,
    };
  });
}

function periodEntries({ records, t }: Viewpoint): CalendarEntry[] {
  const titles = { term: t('calendar.labels.term'), holiday: t('calendar.labels.holiday') };
  return listRecords(records, 'termPeriods').map(({ id, kind, start, end }) => ({
    firstDay: start,
    lastDay: end,
    at: null,
    link: { kind: 'period', id },
    title: titles[kind],
    memberId: null,
    periodKind: kind,
  }));
}

function bookEntries({ records, t }: Viewpoint, range: DayRange): CalendarEntry[] {
  const note = t('calendar.labels.bookFinished');
  return listRecords(records, 'books')
    .filter((book) => covers(range, book.finishedOn))
    .map((book) => ({
      ...allDay(book.finishedOn),
      link: { kind: 'book', id: book.id },
      title: book.title,
      note,
      memberId: book.childId,
    }));
}

/** All that has a date of its own, where a weekly entry has only a weekday. */
export function listDatedEntries(viewpoint: Viewpoint, range: DayRange): CalendarEntry[] {
  return [
    ...periodEntries(viewpoint),
    ...countdownEntries(viewpoint, range),
    ...competitionEntries(viewpoint),
    ...bookEntries(viewpoint, range),
    ...deadlineEntries(viewpoint),
  ].filter((entry) => overlaps(entry, range));
}
