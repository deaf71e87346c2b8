import {
  deleteCompetition,
  editCompetition,
  logPoints,
  newActivity,
  pointsOf,
  raceWithEntry,
  readCompetition,
  siblingsInRace,
  withdraw,
  wonRace,
} from '../../../../test/factories/competitions';
import { bodyOf } from '../../../../test/server/people';
import { TEST_START } from '../../../../test/server/test-server';

describe('logging an activity', () => {
  test('the entry says what it was for, who logged it and when', async () => {
    const { parent, entry } = await raceWithEntry();

    expect(entry).toMatchObject({
      activityName: 'Tidy up',
      points: 10,
      loggedBy: parent.id,
      loggedAt: TEST_START,
    });
  });

  test('a rival’s phone hears of the entry, the total and the member’s points together', async () => {
    const { parent, child, sibling, competition } = await siblingsInRace();
    const { cursor } = await sibling.sync();

    const entry = await bodyOf(logPoints(parent, competition, child));

    expect((await sibling.sync(cursor)).records).toMatchObject({
      pointEntries: [entry],
      competitions: [{ totals: { [child.id]: 10 } }],
      members: [{ id: child.id, points: 10 }],
    });
  });

  test('a retry after a lost reply makes one entry', async () => {
    const { parent, child, competition, entry } = await raceWithEntry();

    await bodyOf(logPoints(parent, competition, child, 10, { id: entry.id }));

    expect(await child.list('/point-entries')).toEqual([entry]);
    expect(await pointsOf(child)).toBe(10);
  });

  test('a retry of the winning entry answers with it rather than with the finish', async () => {
    const { parent, child, competition, entry } = await wonRace();

    const response = await logPoints(parent, competition, child, 50, { id: entry.id });

    expect(response).toMatchObject({ status: 200, body: entry });
  });

  test('the points come from the activity, whatever the request says', async () => {
    const { parent, child, competition } = await siblingsInRace();

    const entry = await bodyOf(logPoints(parent, competition, child, 10, { points: 100 }));

    expect(entry.points).toBe(10);
  });

  test('a child cannot log their own', async () => {
    const { child, competition } = await siblingsInRace();

    const response = await logPoints(child, competition, child);

    expect(response.status).toBe(403);
  });

  test('only a participant can score', async () => {
    const { parent, competition } = await siblingsInRace();

    const response = await logPoints(parent, competition, parent);

    expect(response).toMatchObject({ status: 409, body: { error: { code: 'not-a-participant' } } });
  });
});

describe('an entry that waited offline', () => {
  test('it shows when it was logged as well as when it arrived', async () => {
    const { server, parent, child, competition } = await siblingsInRace();
    server.jumpTo('2027-01-09T09:00Z');

    const entry = await bodyOf(logPoints(parent, competition, child, 10, { loggedAt: TEST_START }));

    expect(entry).toMatchObject({ loggedAt: TEST_START, receivedAt: server.now() });
  });

  test('a fast clock cannot date it in the future', async () => {
    const { parent, child, competition } = await siblingsInRace();

    const entry = await bodyOf(
      logPoints(parent, competition, child, 10, { loggedAt: '2030-01-01T00:00:00Z' }),
    );

    expect(entry.loggedAt).toBe(TEST_START);
  });

  test('it is refused if its activity has been removed', async () => {
    const { parent, child, competition } = await siblingsInRace();
    await editCompetition(parent, competition, { activities: [newActivity('Hop', 1)] });

    const response = await logPoints(parent, competition, child);

    expect(response).toMatchObject({ status: 409, body: { error: { code: 'activity-gone' } } });
  });

  test('it is refused if its competition has been deleted', async () => {
    const { parent, child, competition } = await siblingsInRace();
    await deleteCompetition(parent, competition);

    const response = await logPoints(parent, competition, child);

    expect(response.status).toBe(404);
  });
});

describe('withdrawing an entry', () => {
  test('it stays in the list, marked as withdrawn', async () => {
    const { otherParent, child, entry } = await raceWithEntry();

    await withdraw(otherParent, entry);

    expect(await child.list('/point-entries')).toEqual([{ ...entry, withdrawnAt: TEST_START }]);
  });

  test('its points come off once, however often it is withdrawn', async () => {
    const { parent, otherParent, child, competition, entry } = await raceWithEntry();

    await bodyOf(withdraw(parent, entry));
    await bodyOf(withdraw(otherParent, entry));

    expect((await readCompetition(child, competition)).totals).toEqual({ [child.id]: 0 });
    expect(await pointsOf(child)).toBe(0);
  });

  test('a rival cannot withdraw it', async () => {
    const { sibling, entry } = await raceWithEntry();

    const response = await withdraw(sibling, entry);

    expect(response.status).toBe(403);
  });

  test('it is refused once the competition has finished', async () => {
    const { parent, entry } = await wonRace();

    const response = await withdraw(parent, entry);

    expect(response).toMatchObject({ status: 409, body: { error: { code: 'competition-finished' } } });
  });
});
