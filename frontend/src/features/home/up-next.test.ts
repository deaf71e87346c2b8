import { chooseUpNext } from './up-next';

const NOW = '2027-01-07T09:00:00.000Z';
const openTask = { status: 'open' };
const jobTonight = { dueAt: '2027-01-07T18:00:00.000Z', warnAt: '2027-01-07T15:00:00.000Z' };
const jobOnSunday = { dueAt: '2027-01-10T08:00:00.000Z', warnAt: '2027-01-10T07:00:00.000Z' };

const upNext = (today) => chooseUpNext({ jobWeeks: [], deadlines: [], tasks: [], ...today }, NOW);

test('a job that is due tonight comes before a task', () => {
  expect(upNext({ jobWeeks: [jobTonight], tasks: [openTask] })).toBe(jobTonight);
});

test('a task comes before a job that is days away', () => {
  expect(upNext({ jobWeeks: [jobOnSunday], tasks: [openTask] })).toBe(openTask);
});

test('a job that is days away comes first once its warning has rung', () => {
  const warned = { ...jobOnSunday, warnAt: '2027-01-07T08:00:00.000Z' };

  expect(upNext({ jobWeeks: [warned], tasks: [openTask] })).toBe(warned);
});

test('a test this morning comes before the job tonight', () => {
  const spellingTest = { dueAt: '2027-01-07T11:00:00.000Z' };

  expect(upNext({ jobWeeks: [jobTonight], deadlines: [spellingTest] })).toBe(spellingTest);
});

test('a task to try again comes before a new one', () => {
  const declined = { status: 'declined' };

  expect(upNext({ tasks: [openTask, declined] })).toBe(declined);
});

test('nothing is next while the only task waits for a parent', () => {
  expect(upNext({ tasks: [{ status: 'submitted' }] })).toBeUndefined();
});
