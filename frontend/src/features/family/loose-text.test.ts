import { isSameName } from './loose-text';

test.each([
  [' the  PARKERS ', 'The Parkers'],
  ["o'briens", 'O’Briens'],
  ['famille lefevre', 'Famille Lefèvre'],
  ['ивановы', 'Ивановы'],
])('“%s” passes for “%s”', (typed, name) => {
  expect(isSameName(typed, name)).toBe(true);
});

test.each([
  ['Parkers', 'The Parkers'],
  ['🐥', '🦆'],
  ['', '...'],
])('“%s” does not pass for “%s”', (typed, name) => {
  expect(isSameName(typed, name)).toBe(false);
});
