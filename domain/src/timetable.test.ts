import { toSchoolDate } from './periods';
import { bagReminderAt, nextBag } from './timetable';

const periods = [{ kind: 'term', start: '2027-03-01', end: '2027-04-04' }];
const monday = { weekday: 1, items: ['PE kit'], remindAt: '19:00' };
const tuesday = { weekday: 2, items: ['Recorder'], remindAt: '19:00' };

describe('the bag reminder', () => {
  const ringsAt = (day, date) => bagReminderAt(day, toSchoolDate(date, periods), 'Europe/London');

  test('rings on the last evening of the holiday for the first day of term', () => {
    expect(ringsAt(monday, '2027-03-01')).toBe('2027-02-28T19:00:00.000Z');
  });

  test('does not ring on the last evening of term for the first day of the holiday', () => {
    expect(ringsAt(monday, '2027-04-05')).toBeNull();
  });

  test('rings that same morning when set before noon', () => {
    expect(ringsAt({ ...monday, remindAt: '11:59' }, '2027-03-01')).toBe('2027-03-01T11:59:00.000Z');
  });

  test('rings the day before when set for noon', () => {
    expect(ringsAt({ ...monday, remindAt: '12:00' }, '2027-03-01')).toBe('2027-02-28T12:00:00.000Z');
  });

  test('keeps its time on the day that the clocks change', () => {
    expect(ringsAt(monday, '2027-03-29')).toBe('2027-03-28T18:00:00.000Z');
  });

  test('does not ring for a day with no items', () => {
    expect(ringsAt({ ...monday, items: [] }, '2027-03-01')).toBeNull();
  });

  test('does not ring for another weekday', () => {
    expect(ringsAt(monday, '2027-03-02')).toBeNull();
  });
});

describe('the bag on Home', () => {
  const bagAt = (date, time) => nextBag([monday, tuesday], periods, { date, time });

  test('is today’s in the morning', () => {
    expect(bagAt('2027-03-01', '07:30')).toEqual({ date: '2027-03-01', day: monday });
  });

  test('is tomorrow’s from noon', () => {
    expect(bagAt('2027-03-01', '12:00')).toEqual({ date: '2027-03-02', day: tuesday });
  });

  test('is Monday’s on Friday evening', () => {
    expect(bagAt('2027-03-05', '18:00')).toEqual({ date: '2027-03-08', day: monday });
  });

  test('is absent in the holidays', () => {
    expect(bagAt('2027-04-04', '18:00')).toBeNull();
  });
});
