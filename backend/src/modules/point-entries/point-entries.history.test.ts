import { HISTORY_PAGE_SIZE } from '@duckrow/domain/sync';
import { MINUTE, WEEK } from '@duckrow/domain/time/instants';
import {
  addCompetition,
  logPoints,
  raceWithEntry,
  siblingsInRace,
  wonRace,
} from '../../../../test/factories/competitions';
import { bodyOf, foundFamily } from '../../../../test/server/people';

const history = (viewer, query) => viewer.get('/point-entries/history').query(query);

describe('what phones cache', () => {
  test('the entries of a running competition stay however old they are', async () => {
    const { server, child, entry } = await raceWithEntry();

    await server.runFor(30 * WEEK);

    expect((await child.sync()).records.pointEntries).toEqual([entry]);
  });

  test('entries stay for eight weeks after the finish', async () => {
    const { server, child } = await wonRace();

    await server.runFor(8 * WEEK);

    expect((await child.sync()).records.pointEntries).toHaveLength(2);
  });

  test('after that only the final standings stay', async () => {
    const { server, child, sibling } = await wonRace();

    await server.runFor(8 * WEEK + MINUTE);

    expect((await child.sync()).records).toMatchObject({
      pointEntries: [],
      competitions: [{ winnerIds: [child.id], totals: { [child.id]: 50, [sibling.id]: 10 } }],
    });
  });
});

describe('paged history', () => {
  test('it holds the entries that have left the cache', async () => {
    const { server, child, competition } = await wonRace();

    await server.runFor(30 * WEEK);

    expect(await bodyOf(history(child, { competitionId: competition.id }))).toHaveLength(2);
  });

  test('pages neither skip nor repeat entries that arrived in the same instant', async () => {
    const { parent, child, competition } = await siblingsInRace({ target: 1000 });
    const count = HISTORY_PAGE_SIZE + 2;
    await Promise.all(Array.from({ length: count }, () => logPoints(parent, competition, child)));

    const first = await bodyOf(history(child, { competitionId: competition.id }));
    const { receivedAt: before, id: beforeId } = first.at(-1);
    const second = await bodyOf(history(child, { competitionId: competition.id, before, beforeId }));

    expect(second).toHaveLength(2);
    expect(new Set([...first, ...second].map(({ id }) => id)).size).toBe(count);
  });

  test('a member’s history runs across competitions, newest first, and holds nobody else’s', async () => {
    const { server, parent, child, sibling, entry } = await wonRace();
    await server.runFor(MINUTE);
    const rematch = await bodyOf(addCompetition(parent, [child, sibling]));
    const newer = await bodyOf(logPoints(parent, rematch, child));

    expect(await bodyOf(history(child, { memberId: child.id }))).toEqual([newer, entry]);
  });

  test.each(['competitionId', 'memberId'])('another family cannot read it by %s', async (field) => {
    const { server, entry } = await raceWithEntry();

    const response = await history(await foundFamily(server), { [field]: entry[field] });

    expect(response.status).toBe(403);
  });

  test('it needs a competition or a member', async () => {
    const { parent } = await raceWithEntry();

    const response = await history(parent, {});

    expect(response.status).toBe(400);
  });
});
