import { WEEKDAYS } from '@duckrow/domain/time/dates';
import { at, NEXT_WEEK, THIS_WEEK } from '../../../../test/factories/rotas';
import {
  aBagDay,
  aDeadline,
  aJob,
  aPeriod,
  aReminder,
  viewpointOn,
} from '../../../../test/factories/viewpoints';
import { planNotifications } from './notification-plan';

const IPHONE_CAPACITY = 60;
const ONE_OF_EACH = {
  jobs: [aJob()],
  reminders: [aReminder()],
  timetableDays: [aBagDay()],
  deadlines: [aDeadline()],
};

const planOf = (lists, options?) => planNotifications(viewpointOn(lists, options), IPHONE_CAPACITY);
const notificationsOf = (lists, options?) => planOf(lists, options).notifications;
const timesOf = (lists, options?) => notificationsOf(lists, options).map(({ fireAt }) => fireAt);

describe('a job', () => {
  test('warns ahead of its due time, and opens that week', () => {
    expect(notificationsOf({ jobs: [aJob()] })[0]).toMatchObject({
      fireAt: at('2027-01-09T15:00Z'),
      title: 'Put the bins out',
      body: 'Due: today 18:00. Take a photo when it’s done.',
      link: { kind: 'job', id: 'bins', weekOf: THIS_WEEK },
    });
  });

  test('that is shared warns a child only in their own weeks', () => {
    const jobs = [aJob({ childIds: ['mia', 'leo'] })];

    expect(notificationsOf({ jobs }, { as: 'leo' })).toMatchObject([{ link: { weekOf: NEXT_WEEK } }]);
  });
});

describe('a reminder', () => {
  test('rings on its weekdays for 14 days', () => {
    const reminders = [aReminder({ weekdays: [4] })];

    expect(timesOf({ reminders })).toEqual([at('2027-01-07T17:00Z'), at('2027-01-14T17:00Z')]);
  });

  test('for term time stops when term ends', () => {
    const lists = { reminders: [aReminder({ scope: 'term' })], termPeriods: [aPeriod()] };

    expect(timesOf(lists, { now: '2027-03-10T09:00Z' })).toEqual([at('2027-03-15T17:00Z')]);
  });

  test('keeps its time of day when the clocks change', () => {
    const times = timesOf({ reminders: [aReminder()] }, { now: '2027-03-20T09:00Z' });

    expect(times).toEqual([at('2027-03-22T17:00Z'), at('2027-03-29T16:00Z')]);
  });

  test('with a recording says so', () => {
    const [first] = notificationsOf({ reminders: [aReminder({ kind: 'voice' })] });

    expect(first).toMatchObject({ title: 'Practise piano', body: 'Voice reminder. Tap to listen.' });
  });
});

describe('a bag', () => {
  test('rings the evening before, with what to pack', () => {
    const [first] = notificationsOf({ timetableDays: [aBagDay()] });

    expect(first).toMatchObject({ fireAt: at('2027-01-10T19:00Z'), body: 'PE kit, Recorder' });
  });

  test('for the day after the plan ends still rings on its last evening', () => {
    const times = timesOf({ timetableDays: [aBagDay()] }, { now: '2027-01-10T20:00Z' });

    expect(times.at(-1)).toBe(at('2027-01-24T19:00Z'));
  });
});

describe('a deadline', () => {
  test('skips the alerts that have passed', () => {
    const deadlines = [aDeadline({ offsetsMin: [10_080, 1440] })];

    expect(timesOf({ deadlines })).toEqual([at('2027-01-10T09:00Z')]);
  });

  test('names its day as seen from when the alert rings', () => {
    expect(notificationsOf({ deadlines: [aDeadline()] })).toMatchObject([
      { title: 'Maths · Fractions', body: 'Test: tomorrow 09:00' },
    ]);
  });

  test('names its day in the member’s language', () => {
    const [first] = notificationsOf({ deadlines: [aDeadline({ offsetsMin: [4320] })] }, { language: 'fr' });

    expect(first.body).toContain('lundi');
  });
});

describe('a parent', () => {
  test('hears nothing of the children’s by default', () => {
    expect(notificationsOf(ONE_OF_EACH, { as: 'mum' })).toEqual([]);
  });

  test('who asks to hear the children gets each of theirs with the child’s name', () => {
    const named = notificationsOf(ONE_OF_EACH).map(({ title }) => ({ title: `Mia: ${title}` }));

    expect(notificationsOf(ONE_OF_EACH, { as: 'mum', hearsChildren: true })).toMatchObject(named);
  });

  test('never hears the other parent’s reminders', () => {
    const reminders = [aReminder({ targetMemberId: 'dad' })];

    expect(notificationsOf({ reminders }, { as: 'mum', hearsChildren: true })).toEqual([]);
  });
});

test.each([
  ['jobs', 'job'],
  ['reminders', 'reminder'],
  ['bag', 'timetable'],
  ['deadlines', 'deadline'],
])('muting %s silences that topic and no other', (topic, kind) => {
  const kinds = notificationsOf(ONE_OF_EACH, { mutedTopics: [topic] }).map(({ link }) => link.kind);

  expect(kinds).not.toContain(kind);
  expect(new Set(kinds).size).toBe(3);
});

test('a notification keeps its id from one day to the next', () => {
  const [onThursday] = notificationsOf(ONE_OF_EACH);
  const [onFriday] = notificationsOf(ONE_OF_EACH, { now: '2027-01-08T09:00Z' });

  expect(onFriday.id).toBe(onThursday.id);
});

describe('five daily reminders on an iPhone', () => {
  const reminders = ['20:00', '18:00', '16:00', '14:00', '12:00'].map((time) =>
    aReminder({ id: time, time, weekdays: WEEKDAYS }),
  );

  test('keep the soonest 60', () => {
    const kept = notificationsOf({ reminders }).filter(({ link }) => link);

    expect(kept).toHaveLength(60);
    expect([kept[0].fireAt, kept[59].fireAt]).toEqual([at('2027-01-07T12:00Z'), at('2027-01-18T20:00Z')]);
  });

  test('end with a notice to open the app', () => {
    expect(notificationsOf({ reminders }).slice(60)).toMatchObject([
      { fireAt: at('2027-01-18T20:01Z'), title: 'Open Duckrow to keep reminders coming' },
    ]);
  });

  test('reach only to just before the first one that was left out', () => {
    expect(planOf({ reminders }).until).toBe(at('2027-01-19T11:59:59Z'));
  });
});
