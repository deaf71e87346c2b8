import { addTime, DAY } from '@duckrow/domain/time/instants';
import {
  addCompetition,
  editCompetition,
  logPoints,
  MOST_POINTS,
  RACE_END,
  raceWithEntry,
  readCompetition,
  siblingsInRace,
  withdraw,
  wonRace,
} from '../../../../test/factories/competitions';
import { moveFamily } from '../../../../test/factories/jobs';
import { bodyOf } from '../../../../test/server/people';

async function resultsPushedTo(person) {
  return (await person.pushes()).filter(({ link }) => link.kind === 'competition');
}

describe('first to target', () => {
  test('it runs on one point short of the target', async () => {
    const { child, competition } = await raceWithEntry({ target: 11 });

    expect(await readCompetition(child, competition)).toMatchObject({ status: 'active', winnerIds: [] });
  });

  test.each([10, 9])('10 points win a race to %i', async (target) => {
    const { child, competition } = await raceWithEntry({ target });

    expect(await readCompetition(child, competition)).toMatchObject({
      status: 'finished',
      winnerIds: [child.id],
    });
  });

  test('two winning entries at once make exactly one winner', async () => {
    const { parent, otherParent, child, sibling, competition } = await siblingsInRace();

    await Promise.all([
      logPoints(parent, competition, child, 50),
      logPoints(otherParent, competition, sibling, 50),
    ]);

    const entries = await parent.list('/point-entries');
    expect(entries).toHaveLength(1);
    expect((await readCompetition(parent, competition)).winnerIds).toEqual([entries[0].memberId]);
  });

  test('an entry that was logged before the win but arrives after it is not counted', async () => {
    const { otherParent, sibling, competition } = await wonRace();

    const response = await logPoints(otherParent, competition, sibling, 50, {
      loggedAt: '2027-01-07T08:00:00Z',
    });

    expect(response).toMatchObject({ status: 409, body: { error: { code: 'competition-finished' } } });
  });

  test('everyone gets one push that names the winner', async () => {
    const { parent, otherParent, child, sibling, competition } = await wonRace();
    const link = { kind: 'competition', id: competition.id };

    for (const person of [parent, otherParent, child, sibling]) {
      expect(await resultsPushedTo(person)).toEqual([
        { title: 'Mia wins!', body: 'January race has finished.', link },
      ]);
    }
  });
});

describe('most points', () => {
  test('it finishes on time with no app open', async () => {
    const { server, sibling } = await raceWithEntry(MOST_POINTS);

    await server.runUntil(RACE_END);

    expect(await resultsPushedTo(sibling)).toMatchObject([{ title: 'Mia wins!' }]);
  });

  test('an entry in the last moment counts', async () => {
    const { server, parent, sibling, competition } = await raceWithEntry(MOST_POINTS);
    await server.runUntil(addTime(RACE_END, -1));
    await logPoints(parent, competition, sibling, 50);

    await server.runUntil(RACE_END);

    expect((await readCompetition(parent, competition)).winnerIds).toEqual([sibling.id]);
  });

  test('a withdrawn entry does not count', async () => {
    const { server, parent, sibling, competition, entry } = await raceWithEntry(MOST_POINTS);
    await logPoints(parent, competition, sibling, 5);
    await withdraw(parent, entry);

    await server.runUntil(RACE_END);

    expect((await readCompetition(parent, competition)).winnerIds).toEqual([sibling.id]);
  });

  test('a tie shares the win', async () => {
    const { server, parent, child, sibling, competition } = await raceWithEntry(MOST_POINTS);
    await logPoints(parent, competition, sibling);

    await server.runUntil(RACE_END);

    expect((await readCompetition(parent, competition)).winnerIds).toEqual([child.id, sibling.id]);
    expect(await resultsPushedTo(child)).toMatchObject([{ title: 'It’s a tie!' }]);
  });

  test('a tie on zero shares the win too', async () => {
    const { server, child, sibling, competition } = await siblingsInRace(MOST_POINTS);

    await server.runUntil(RACE_END);

    expect((await readCompetition(child, competition)).winnerIds).toEqual([child.id, sibling.id]);
  });

  test('an end that was brought forward is kept to', async () => {
    const { server, parent, child, competition } = await siblingsInRace(MOST_POINTS);
    const endsAt = addTime(RACE_END, -DAY);
    await editCompetition(parent, competition, { endsAt });

    await server.runUntil(endsAt);

    expect(await resultsPushedTo(child)).toHaveLength(1);
  });

  test('a later competition finishes in its turn', async () => {
    const { server, parent, child, sibling, competition } = await siblingsInRace(MOST_POINTS);
    const endsAt = addTime(RACE_END, DAY);
    const later = await bodyOf(addCompetition(parent, [child, sibling], { ...MOST_POINTS, endsAt }));

    await server.runUntil(RACE_END);
    await server.runUntil(endsAt);

    expect((await resultsPushedTo(child)).map(({ link }) => link.id)).toEqual([competition.id, later.id]);
  });
});

describe('after downtime over the end', () => {
  test('the competition has finished as of its end', async () => {
    const { server, child, competition } = await raceWithEntry(MOST_POINTS);

    server.jumpTo('2027-01-13T09:00Z');

    expect(await readCompetition(child, competition)).toMatchObject({
      winnerIds: [child.id],
      finishedAt: RACE_END,
    });
  });

  test('the first entry to arrive is too late', async () => {
    const { server, parent, sibling, competition } = await raceWithEntry(MOST_POINTS);
    server.jumpTo('2027-01-13T09:00Z');

    const response = await logPoints(parent, competition, sibling, 50);

    expect(response.body.error.code).toBe('competition-finished');
  });

  test('the result is pushed once', async () => {
    const { server, child } = await raceWithEntry(MOST_POINTS);

    await server.runUntil('2027-01-13T09:00Z');
    await server.runUntil('2027-01-20T09:00Z');

    expect(await resultsPushedTo(child)).toHaveLength(1);
  });
});

test('a competition keeps its last day when the family moves to another zone', async () => {
  const { parent, competition } = await raceWithEntry({ ...MOST_POINTS, endsAt: '2027-01-10T23:59:59.999Z' });

  await moveFamily(parent, 'Europe/Paris');

  expect((await readCompetition(parent, competition)).endsAt).toBe('2027-01-10T22:59:59.999Z');
});
