import { toSchoolDate } from './periods';

const term = { kind: 'term', start: '2027-03-01', end: '2027-03-20' };
const halfTerm = { kind: 'holiday', start: '2027-03-08', end: '2027-03-12' };

test.each(['2027-03-01', '2027-03-20'])('a term includes its end on %s', (date) => {
  expect(toSchoolDate(date, [term])).toMatchObject({ isTerm: true, isHoliday: false });
});

test('a holiday inside a term is holiday', () => {
  expect(toSchoolDate('2027-03-12', [term, halfTerm])).toMatchObject({ isTerm: false, isHoliday: true });
});

test('a date outside every period is holiday', () => {
  expect(toSchoolDate('2027-03-21', [term])).toMatchObject({ isTerm: false, isHoliday: true });
});

test('with no periods a date counts as both', () => {
  expect(toSchoolDate('2027-03-21', [])).toMatchObject({ isTerm: true, isHoliday: true });
});
