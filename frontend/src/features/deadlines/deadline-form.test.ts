import { toDeadlineEdit } from './deadline-form';

const DUE_AT = '2027-01-11T14:30:00.000Z';

test('an edit that leaves the date and time alone sends no due instant', () => {
  expect(toDeadlineEdit({ title: 'Decimals' }, DUE_AT)).toEqual({ title: 'Decimals' });
});

test.each([{ dueDate: '2027-01-11' }, { dueTime: '14:30' }])(
  'a change of %j sends the due instant',
  (changes) => {
    expect(toDeadlineEdit(changes, DUE_AT)).toEqual({ dueAt: DUE_AT });
  },
);
