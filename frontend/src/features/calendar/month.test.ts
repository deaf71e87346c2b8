import { THIS_WEEK } from '../../../../test/factories/rotas';
import {
  aBagDay,
  aDeadline,
  aJob,
  aPeriod,
  aReminder,
  viewpointOn,
} from '../../../../test/factories/viewpoints';
import { ENTRY_KINDS } from './entry';
import { countOn, listDays, monthAfter, monthBefore, toAgenda, toWeekRows } from './month';

const JANUARY = '2027-01-01';

function daysOf(lists, { month = JANUARY, kinds = ENTRY_KINDS, ...options } = {}) {
  return listDays(viewpointOn(lists, options), month, kinds);
}

const numberOf = (day) => day && Number(day.date.slice(-2));
const busyDays = (lists, options?) =>
  daysOf(lists, options)
    .filter((day) => countOn(day) > 0)
    .map(numberOf);

test.each([
  ['a job', { jobs: [aJob()] }, [9, 16, 23, 30]],
  ['a test', { deadlines: [aDeadline()] }, [11]],
  ['a reminder, from today on,', { reminders: [aReminder()] }, [11, 18, 25]],
  ['a bag, from today on,', { timetableDays: [aBagDay()] }, [11, 18, 25]],
  ['a birthday', { countdowns: [{ id: 'leo', title: 'Leo', date: '2018-01-19', yearly: true }] }, [19]],
  ['a competition’s end', { competitions: [{ id: 'race', endsAt: '2027-01-31T23:59:59.999Z' }] }, [31]],
  [
    'a holiday',
    { termPeriods: [aPeriod({ kind: 'holiday', start: '2026-12-19', end: '2027-01-03' })] },
    [1, 2, 3],
  ],
  ['a finished book', { books: [{ id: 'matilda', childId: 'leo', finishedOn: '2027-01-02' }] }, [2]],
])('%s shows on its days', (_name, lists, days) => {
  expect(busyDays(lists)).toEqual(days);
});

test('a job’s entry opens its own week', () => {
  const [first] = daysOf({ jobs: [aJob()] }).flatMap((day) => day.entries);

  expect(first.link).toEqual({ kind: 'job', id: 'bins', weekOf: THIS_WEEK });
});

test('a child sees only their own turns of a shared job', () => {
  expect(busyDays({ jobs: [aJob({ childIds: ['mia', 'leo'] })] })).toEqual([9, 23]);
});

test('a paused job is not shown until it is back', () => {
  expect(busyDays({ jobs: [{ ...aJob(), pausedUntil: '2027-01-20' }] })).toEqual([23, 30]);
});

test('job weeks older than the cache are left out, where they would look missed', () => {
  const jobs = [aJob({ now: '2026-09-01T09:00:00.000Z' })];

  expect(busyDays({ jobs }, { month: '2026-11-01' })).toEqual([21, 28]);
});

test('a deadline falls on its day in the family’s zone', () => {
  const deadlines = [aDeadline({ dueAt: '2027-02-01T01:00:00.000Z' })];

  expect(busyDays({ deadlines }, { zone: 'America/New_York' })).toEqual([31]);
});

test('a day lists what fills it first, and then goes by time', () => {
  const days = daysOf({ reminders: [aReminder()], deadlines: [aDeadline()], timetableDays: [aBagDay()] });

  expect(days[10].entries.map(({ title }) => title)).toEqual([
    'School bag',
    'Maths · Fractions',
    'Practise piano',
  ]);
});

test('a filter keeps only its kinds', () => {
  expect(busyDays({ jobs: [aJob()], deadlines: [aDeadline()] }, { kinds: ['deadline'] })).toEqual([11]);
});

test('the agenda lists a running term on its first day, and a later holiday where it starts', () => {
  const termPeriods = [
    aPeriod({ start: '2027-01-04' }),
    aPeriod({ id: 'break', kind: 'holiday', start: '2027-01-25', end: '2027-01-29' }),
  ];

  expect(toAgenda(daysOf({ termPeriods }), '2027-01-07')).toMatchObject([
    { date: '2027-01-07', periods: [{ title: 'Term' }] },
    { date: '2027-01-25', periods: [{ title: 'Holiday' }] },
  ]);
});

test('the rows of a month start on Monday', () => {
  const rows = toWeekRows(JANUARY, daysOf({})).map((row) => row.map(numberOf));

  expect([rows[0], rows.at(-1)]).toEqual([
    [undefined, undefined, undefined, undefined, 1, 2, 3],
    [25, 26, 27, 28, 29, 30, 31],
  ]);
});

test.each([
  ['2026-12-01', '2027-01-01'],
  ['2027-02-01', '2027-03-01'],
])('%s and %s are neighbouring months', (earlier, later) => {
  expect([monthBefore(later), monthAfter(earlier)]).toEqual([earlier, later]);
});
