import { randomUUID } from 'node:crypto';
import { TEST_START } from '../server/test-server';
import { ANY_MEMBER, ANY_PARENT, CHILD, PARENT, PARENT_OR_CHILD } from './callers';

const PERIOD = { kind: 'holiday', start: '2027-02-15', end: '2027-02-19' };
const COUNTDOWN = { title: 'Half term', date: '2027-02-15', yearly: false };
const BAG = { items: ['Recorder'], remindAt: '07:30' };
const DEADLINE = {
  type: 'assignment',
  subject: 'History',
  title: 'The Romans',
  dueAt: '2027-01-20T09:00:00Z',
  offsetsMin: [60],
};

const newFor = (child) => ({ id: randomUUID(), childId: child.id });
const bookFrom = (caller) => ({
  title: 'Matilda',
  author: 'Roald Dahl',
  coverPath: caller.uploadedPath,
  finishedOn: '2027-01-06',
});
const achievementFrom = (caller) => ({
  title: 'Rode a bike',
  description: 'All alone',
  photoPath: caller.uploadedPath,
  takenAt: TEST_START,
});
const reminderFor = ({ child }) => ({
  targetMemberId: child.id,
  title: 'Brush teeth',
  kind: 'text',
  audioPath: null,
  time: '20:00',
  weekdays: [1, 2],
  scope: 'term',
  active: true,
});

export const PLANNER_ROUTES = {
  'GET /term-periods': { allowed: ANY_MEMBER },
  'POST /term-periods': { allowed: ANY_PARENT, body: () => ({ ...PERIOD, id: randomUUID() }) },
  'PATCH /term-periods/:id': { allowed: PARENT, id: 'period', body: () => PERIOD },
  'DELETE /term-periods/:id': { allowed: PARENT, id: 'period' },

  'GET /countdowns': { allowed: ANY_MEMBER },
  'POST /countdowns': { allowed: ANY_PARENT, body: () => ({ ...COUNTDOWN, id: randomUUID() }) },
  'PATCH /countdowns/:id': { allowed: PARENT, id: 'countdown', body: () => COUNTDOWN },
  'DELETE /countdowns/:id': { allowed: PARENT, id: 'countdown' },

  'GET /reminders': { allowed: ANY_MEMBER },
  'POST /reminders': { allowed: PARENT, body: (home) => ({ ...reminderFor(home), id: randomUUID() }) },
  'PATCH /reminders/:id': { allowed: PARENT, id: 'reminder', body: reminderFor },
  'DELETE /reminders/:id': { allowed: PARENT, id: 'reminder' },

  'GET /timetable-days': { allowed: ANY_MEMBER },
  'POST /timetable-days': {
    allowed: PARENT,
    body: ({ child }) => ({ ...BAG, ...newFor(child), weekday: 1 }),
  },
  'PATCH /timetable-days/:id': { allowed: PARENT, id: 'timetableDay', body: () => BAG },
  'DELETE /timetable-days/:id': { allowed: PARENT, id: 'timetableDay' },

  'GET /deadlines': { allowed: ANY_MEMBER },
  'POST /deadlines': {
    allowed: PARENT_OR_CHILD,
    body: ({ child }) => ({ ...DEADLINE, ...newFor(child), createdAt: TEST_START }),
  },
  'PATCH /deadlines/:id': {
    allowed: PARENT_OR_CHILD,
    id: 'deadline',
    body: () => ({ ...DEADLINE, done: true }),
  },
  'DELETE /deadlines/:id': { allowed: PARENT_OR_CHILD, id: 'deadline' },

  'GET /books': { allowed: ANY_MEMBER },
  'POST /books': { allowed: CHILD, body: ({ child }, caller) => ({ ...bookFrom(caller), ...newFor(child) }) },
  'PATCH /books/:id': { allowed: CHILD, id: 'book', body: (_home, caller) => bookFrom(caller) },
  'DELETE /books/:id': { allowed: CHILD, id: 'book' },

  'GET /achievements': { allowed: ANY_MEMBER },
  'POST /achievements': {
    allowed: CHILD,
    body: ({ child }, caller) => ({ ...achievementFrom(caller), ...newFor(child) }),
  },
  'PATCH /achievements/:id': {
    allowed: CHILD,
    id: 'achievement',
    body: (_home, caller) => achievementFrom(caller),
  },
  'DELETE /achievements/:id': { allowed: CHILD, id: 'achievement' },
};
