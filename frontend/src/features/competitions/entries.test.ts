import { entryRecord } from '../../../../test/factories/competitions';
import { mergeEntries } from './entries';

const entryOn = (day) => entryRecord({ receivedAt: `2027-01-0${day}T09:00:00.000Z` });

test('an entry that arrived after the pages were fetched comes first', () => {
  const [older, newer] = [entryOn(1), entryOn(2)];

  expect(mergeEntries([older], [older, newer])).toEqual([newer, older]);
});

test('an entry that was withdrawn after its page was fetched shows as withdrawn', () => {
  const entry = entryOn(1);
  const withdrawn = { ...entry, withdrawnAt: entry.receivedAt };

  expect(mergeEntries([entry], [withdrawn])).toEqual([withdrawn]);
});

test('a cached entry past the last page waits for its page', () => {
  const [older, newer] = [entryOn(1), entryOn(2)];

  expect(mergeEntries([newer], [older])).toEqual([newer]);
});

test('without any page, all that is cached is shown', () => {
  const [older, newer] = [entryOn(1), entryOn(2)];

  expect(mergeEntries([], [older, newer])).toEqual([newer, older]);
});
