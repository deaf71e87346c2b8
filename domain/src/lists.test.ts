import { inRows } from './lists';

test('the last row is padded to the length of the others', () => {
  expect(inRows(['a', 'b', 'c'], 2)).toStrictEqual([
    ['a', 'b'],
    ['c', undefined],
  ]);
});

test('no items make no rows', () => {
  expect(inRows([], 3)).toEqual([]);
});
