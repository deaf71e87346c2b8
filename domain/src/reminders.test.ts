import { toSchoolDate } from './periods';
import { applyReminderEdit, reminderEditSchema, reminderFiresOn } from './reminders';
import { datesFrom } from './time/dates';

const term = { kind: 'term', start: '2027-03-01', end: '2027-03-20' };

function daysFiredInMarch(fields, periods = [term]) {
  const reminder = { active: true, weekdays: [1], scope: 'always', ...fields };
  return datesFrom('2027-03-01', 31)
    .filter((date) => reminderFiresOn(reminder, toSchoolDate(date, periods)))
    .map((date) => Number(date.slice(8)));
}

test('a term reminder fires on the Mondays of the term and no later', () => {
  expect(daysFiredInMarch({ scope: 'term' })).toEqual([1, 8, 15]);
});

test('a holiday reminder fires once the term is over', () => {
  expect(daysFiredInMarch({ scope: 'holiday' })).toEqual([22, 29]);
});

test.each(['always', 'both'])('the scope "%s" fires in term and holiday', (scope) => {
  expect(daysFiredInMarch({ scope })).toEqual([1, 8, 15, 22, 29]);
});

test.each(['term', 'holiday'])('with no periods a %s reminder fires every week', (scope) => {
  expect(daysFiredInMarch({ scope }, [])).toEqual([1, 8, 15, 22, 29]);
});

test('a reminder that is switched off never fires', () => {
  expect(daysFiredInMarch({ active: false })).toEqual([]);
});

test('weekdays are kept in order, once each', () => {
  expect(reminderEditSchema.parse({ weekdays: [5, 1, 5] })).toEqual({ weekdays: [1, 5] });
});

test('a recording that arrives after a switch to text makes it a voice reminder again', () => {
  const edited = applyReminderEdit({ kind: 'text', audioPath: null }, { audioPath: 'clip.m4a' });

  expect(edited).toEqual({ kind: 'voice', audioPath: 'clip.m4a' });
});
