import { randomUUID } from 'node:crypto';
import type { NewDeadline } from '@duckrow/domain/deadlines';
import { weekdayOf } from '@duckrow/domain/time/dates';
import type { ChildName, Household } from '../household';
import { FIRST_WEEK, type Timeline } from '../timeline';

const DAY_IN_MINUTES = 24 * 60;

/** Monday to Friday. */
const BAGS: [ChildName, string[][]][] = [
  [
    'mia',
    [
      ['Homework folder', 'Water bottle'],
      ['Swimming kit', 'Towel', 'Goggles'],
      ['Art apron', 'Sketchbook'],
      ['French book', 'Calculator'],
      ['PE kit', 'Recorder', 'Library book'],
    ],
  ],
  [
    'leo',
    [
      ['Reading diary', 'Lunch box'],
      ['Football boots', 'Shin pads'],
      ['Spelling book', 'Lunch box'],
      ['Wellies', 'Raincoat'],
      ['PE kit', 'Show and tell'],
    ],
  ],
];

interface DemoDeadline extends Pick<NewDeadline, 'type' | 'subject' | 'title'> {
  child: ChildName;
  addedBy: keyof Household;
  dueOnDay: number;
}

const DEADLINES: DemoDeadline[] = [
  { child: 'mia', addedBy: 'mia', dueOnDay: -2, type: 'assignment', subject: 'English', title: 'Poem' },
  { child: 'leo', addedBy: 'mum', dueOnDay: 1, type: 'test', subject: 'English', title: 'Spelling test' },
  {
    child: 'mia',
    addedBy: 'mia',
    dueOnDay: 4,
    type: 'assignment',
    subject: 'Science',
    title: 'Volcano model',
  },
  { child: 'mia', addedBy: 'dad', dueOnDay: 7, type: 'test', subject: 'Maths', title: 'Fractions' },
  {
    child: 'leo',
    addedBy: 'leo',
    dueOnDay: 11,
    type: 'assignment',
    subject: 'History',
    title: 'Castle poster',
  },
];

function planPeriods(timeline: Timeline, { mum }: Household): void {
  const periods = [
    { kind: 'term', start: timeline.dayInWeek(FIRST_WEEK, 1), end: timeline.dayInWeek(3, 5) },
    { kind: 'holiday', start: timeline.dayInWeek(-3, 1), end: timeline.dayInWeek(-3, 5) },
    { kind: 'holiday', start: timeline.dayInWeek(3, 6), end: timeline.dayInWeek(5, 7) },
    { kind: 'term', start: timeline.dayInWeek(6, 1), end: timeline.dayInWeek(17, 5) },
  ];
  for (const period of periods) {
    timeline.at(timeline.inWeek(FIRST_WEEK, 1, '20:00'), () =>
      mum.phone.post('/term-periods', { ...period, id: randomUUID() }),
    );
  }
}

function planBags(timeline: Timeline, household: Household): void {
  for (const [child, days] of BAGS) {
    for (const [index, items] of days.entries()) {
      const day = { id: randomUUID(), childId: household[child].id, weekday: index + 1, items };
      timeline.at(timeline.inWeek(FIRST_WEEK, 1, '20:30'), () =>
        household.dad.phone.post('/timetable-days', day),
      );
    }
  }
}

/** That day, or the Monday after if it falls on a weekend. */
function schoolDayFrom(timeline: Timeline, day: number): number {
  const weekday = weekdayOf(timeline.day(day));
  return weekday > 5 ? day + 8 - weekday : day;
}

function planDeadlines(timeline: Timeline, household: Household): void {
  for (const { child, addedBy, dueOnDay, ...words } of DEADLINES) {
    const { phone } = household[addedBy];
    const deadline = {
      ...words,
      id: randomUUID(),
      childId: household[child].id,
      dueAt: timeline.onDay(schoolDayFrom(timeline, dueOnDay), '09:00'),
      offsetsMin: [3 * DAY_IN_MINUTES, DAY_IN_MINUTES],
    };
    timeline.at(timeline.onDay(-6, '17:30'), () => phone.post('/deadlines', deadline));
    if (dueOnDay < 0) {
      timeline.at(timeline.onDay(dueOnDay - 1, '17:30'), () =>
        phone.patch(`/deadlines/${deadline.id}`, { done: true }),
      );
    }
  }
}

export function planSchool(timeline: Timeline, household: Household): void {
  planPeriods(timeline, household);
  planBags(timeline, household);
  planDeadlines(timeline, household);
}
