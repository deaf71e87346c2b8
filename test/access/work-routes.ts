import { randomUUID } from 'node:crypto';
import { MOST_POINTS, newActivity } from '../factories/competitions';
import { BINS } from '../factories/rotas';
import { TEST_START } from '../server/test-server';
import { ANY_MEMBER, CHILD, FAMILY, PARENT, PARENT_OR_CHILD } from './callers';

const TASK = { title: 'Feed the cat', reward: 'A comic', doneMeans: 'A full bowl' };
const PAGE = { before: '2027-02-01T00:00:00Z', beforeId: randomUUID() };

const jobFor = ({ child, sibling }) => ({
  ...BINS,
  doneMeans: 'On the kerb',
  childId: child.id,
  childIds: [child.id, sibling.id],
});

const raceOf = ({ child, sibling }) => ({
  ...MOST_POINTS,
  name: 'Spring race',
  participantIds: [child.id, sibling.id],
  activities: [newActivity('Tidy up', 10)],
});

const pointsIn = ({ competition, activity }) => ({
  id: randomUUID(),
  competitionId: competition.id,
  activityId: activity.id,
});

export const WORK_ROUTES = {
  'GET /tasks': { allowed: ANY_MEMBER },
  'POST /tasks': { allowed: PARENT, body: ({ child }) => ({ ...TASK, id: randomUUID(), childId: child.id }) },
  'PATCH /tasks/:id': { allowed: PARENT, id: 'task', body: () => ({ ...TASK, rewardGiven: false }) },
  'DELETE /tasks/:id': { allowed: PARENT, id: 'task' },

  'GET /jobs': { allowed: ANY_MEMBER },
  'POST /jobs': { allowed: PARENT, body: (home) => ({ ...jobFor(home), id: randomUUID() }) },
  'PATCH /jobs/:id': {
    allowed: PARENT,
    id: 'job',
    body: (home) => ({ ...jobFor(home), pausedUntil: '2027-02-01' }),
  },
  'DELETE /jobs/:id': { allowed: PARENT, id: 'job' },
  'PATCH /jobs/:id/weeks/:weekOf': { allowed: PARENT, id: 'job', body: () => ({ excused: true }) },
  'GET /job-weeks': { allowed: ANY_MEMBER, query: ({ job }) => ({ weekOf: job.weekOf }) },

  'GET /submissions': { allowed: ANY_MEMBER },
  'GET /submissions/history': {
    allowed: PARENT_OR_CHILD,
    query: ({ child }) => ({ ...PAGE, childId: child.id }),
  },
  'POST /submissions': {
    allowed: CHILD,
    body: ({ job }, caller) => ({
      id: randomUUID(),
      kind: 'job',
      itemId: job.id,
      weekOf: '2027-01-11',
      photoPath: caller.uploadedPath,
      takenAt: TEST_START,
    }),
  },
  'POST /submissions (for a task)': {
    allowed: CHILD,
    body: ({ task }, caller) => ({
      id: randomUUID(),
      kind: 'task',
      itemId: task.id,
      photoPath: caller.uploadedPath,
      takenAt: TEST_START,
    }),
  },
  'POST /submissions/:id/approve': {
    allowed: PARENT,
    id: 'waiting',
    body: (home) => ({ comment: 'Well done', points: pointsIn(home) }),
  },
  'POST /submissions/:id/decline': { allowed: PARENT, id: 'waiting', body: () => ({ comment: 'Not yet' }) },
  'POST /submissions/:id/undo': { allowed: PARENT, id: 'approved' },

  'GET /competitions': { allowed: ANY_MEMBER },
  'POST /competitions': { allowed: PARENT, body: (home) => ({ ...raceOf(home), id: randomUUID() }) },
  'PATCH /competitions/:id': { allowed: PARENT, id: 'unplayedCompetition', body: raceOf },
  'DELETE /competitions/:id': { allowed: PARENT, id: 'competition' },

  'GET /point-entries': { allowed: ANY_MEMBER },
  'GET /point-entries/history': {
    allowed: FAMILY,
    query: ({ competition }) => ({ ...PAGE, competitionId: competition.id }),
  },
  'GET /point-entries/history (of a member)': {
    allowed: FAMILY,
    query: ({ child }) => ({ memberId: child.id }),
  },
  'POST /point-entries': {
    allowed: PARENT,
    body: (home) => ({ ...pointsIn(home), memberId: home.child.id, loggedAt: TEST_START }),
  },
  'POST /point-entries/:id/withdraw': { allowed: PARENT, id: 'entry' },
};
