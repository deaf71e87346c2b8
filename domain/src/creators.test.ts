import { mayChangeRecord } from './creators';

const family = [
  { id: 'mum', role: 'parent' },
  { id: 'dad', role: 'parent' },
  { id: 'mia', role: 'child' },
  { id: 'leo', role: 'child' },
];

const whoMayChange = (record) =>
  family.filter((member) => mayChangeRecord(member, record)).map(({ id }) => id);

test('only its creator may change a record', () => {
  expect(whoMayChange({ childId: 'mia', createdBy: 'mum' })).toEqual(['mum']);
});

test('a record whose creator has left passes to its child and the parents', () => {
  expect(whoMayChange({ childId: 'mia', createdBy: null })).toEqual(['mum', 'dad', 'mia']);
});
