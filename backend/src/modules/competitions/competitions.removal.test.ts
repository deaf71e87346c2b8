import {
  addCompetition,
  logPoints,
  pointsOf,
  raceWithEntry,
  readCompetition,
  wonRace,
} from '../../../../test/factories/competitions';
import { bodyOf, familyOfFour, joinAsChild } from '../../../../test/server/people';

const leave = (person) => bodyOf(person.delete('/me'));

test('phones hear that a deleted participant’s entries have gone', async () => {
  const { child, sibling, entry } = await raceWithEntry();
  const { cursor } = await sibling.sync();

  await leave(child);

  expect((await sibling.sync(cursor)).removed.pointEntries).toEqual([entry.id]);
});

test('a competition of three goes on with no trace of the one who left', async () => {
  const { parent, child, sibling } = await familyOfFour();
  const competition = await bodyOf(
    addCompetition(parent, [child, sibling, await joinAsChild(parent, 'Ava')]),
  );
  await logPoints(parent, competition, child);

  await leave(child);

  const remaining = await readCompetition(parent, competition);
  expect(remaining.status).toBe('active');
  expect(JSON.stringify(remaining)).not.toContain(child.id);
});

test('a competition of two finishes with no winner', async () => {
  const { child, sibling, competition } = await raceWithEntry();

  await leave(sibling);

  expect(await readCompetition(child, competition)).toMatchObject({ status: 'finished', winnerIds: [] });
  expect(await child.pushes()).toMatchObject([{ body: 'There is no winner this time.' }]);
});

test('the one who left gets no push about that finish', async () => {
  const { sibling } = await raceWithEntry();

  await leave(sibling);

  expect(await sibling.pushes()).toEqual([]);
});

test('a finished competition crowns nobody new when its winner leaves', async () => {
  const { child, sibling, competition } = await wonRace();

  await leave(child);

  expect(await readCompetition(sibling, competition)).toMatchObject({ status: 'finished', winnerIds: [] });
});

test('nobody else loses points', async () => {
  const { child, sibling } = await wonRace();

  await leave(child);

  expect(await pointsOf(sibling)).toBe(10);
});

test('entries stay when the parent who logged them leaves, with the name taken off', async () => {
  const { parent, child, entry } = await raceWithEntry();
  const { cursor } = await child.sync();

  await leave(parent);

  expect((await child.sync(cursor)).records.pointEntries).toEqual([{ ...entry, loggedBy: null }]);
});
