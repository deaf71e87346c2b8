import { deadlineAlerts, deadlineEditSchema, PRESET_OFFSETS_MIN } from './deadlines';

const NOW = '2027-01-07T09:00:00.000Z';
const dueInTwoDays = { dueAt: '2027-01-09T09:00:00.000Z', offsetsMin: [10080, 1440], done: false };

test('an alert whose time has passed is skipped', () => {
  expect(deadlineAlerts(dueInTwoDays, NOW)).toEqual(['2027-01-08T09:00:00.000Z']);
});

test('a deadline that is done has no alerts', () => {
  expect(deadlineAlerts({ ...dueInTwoDays, done: true }, NOW)).toEqual([]);
});

test('the presets ring a week, three days, a day and an hour before', () => {
  const deadline = { dueAt: '2027-01-20T09:00:00.000Z', offsetsMin: PRESET_OFFSETS_MIN, done: false };

  expect(deadlineAlerts(deadline, NOW)).toEqual([
    '2027-01-13T09:00:00.000Z',
    '2027-01-17T09:00:00.000Z',
    '2027-01-19T09:00:00.000Z',
    '2027-01-20T08:00:00.000Z',
  ]);
});

test('a custom offset that equals a preset rings once', () => {
  expect(deadlineEditSchema.parse({ offsetsMin: [60, 1440, 60] })).toEqual({ offsetsMin: [1440, 60] });
});
