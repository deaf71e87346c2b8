import {
  addCompetition,
  deleteCompetition,
  editCompetition,
  logPoints,
  MOST_POINTS,
  newActivity,
  pointsOf,
  RACE_END,
  raceWithEntry,
  siblingsInRace,
  wonRace,
} from '../../../../test/factories/competitions';
import { bodyOf, familyOfFour, familyOfTwo, foundFamily, joinAsChild } from '../../../../test/server/people';

/** Mia races Mum, and then Leo joins the family. */
async function raceWithParentThenSecondChild() {
  const { parent, child } = await familyOfTwo();
  const competition = await bodyOf(addCompetition(parent, [child, parent]));
  return { parent, child, competition, sibling: await joinAsChild(parent, 'Leo') };
}

describe('creating a competition', () => {
  test('it is active and listed for the children', async () => {
    const { sibling, competition } = await siblingsInRace();

    expect(await sibling.list('/competitions')).toEqual([{ ...competition, status: 'active', endsAt: null }]);
  });

  test('a target is dropped where the mode does not use it', async () => {
    const { competition } = await siblingsInRace({ ...MOST_POINTS, target: 50 });

    expect(competition).toMatchObject({ endsAt: RACE_END, target: null });
  });

  test('a target typed in Arabic-Indic digits is understood', async () => {
    const { competition } = await siblingsInRace({ target: '٧٥' });

    expect(competition.target).toBe(75);
  });

  test('the result cannot be written', async () => {
    const { competition } = await siblingsInRace({
      status: 'finished',
      winnerIds: ['me'],
      totals: { me: 50 },
    });

    expect([competition.status, competition.winnerIds, competition.totals]).toEqual(['active', [], {}]);
  });

  const tidy = newActivity('Tidy up', 10);

  test.each([
    ['no activity', 'activity-needed', { activities: [] }],
    [
      '51 activities',
      'activity-limit',
      { activities: Array.from({ length: 51 }, () => newActivity('Hop', 1)) },
    ],
    ['two activities with one id', 'invalid', { activities: [tidy, tidy] }],
    ['an activity worth 0', 'invalid', { activities: [newActivity('Hop', 0)] }],
    ['an activity worth 101', 'invalid', { activities: [newActivity('Hop', 101)] }],
    ['a blank name', 'invalid', { name: ' ' }],
    ['a target of 100,001', 'invalid', { target: 100_001 }],
    ['first to no target', 'target-needed', { target: null }],
    ['most points with no end', 'end-needed', { mode: 'mostPoints' }],
    ['an end in the past', 'end-passed', { ...MOST_POINTS, endsAt: '2027-01-06T23:59:59Z' }],
  ])('%s is refused as %s', async (_case, code, fields) => {
    const { parent, child } = await familyOfTwo();

    const response = await addCompetition(parent, [child, parent], fields);

    expect(response).toMatchObject({ status: 400, body: { error: { code } } });
  });

  test('one child named twice is too few participants', async () => {
    const { parent, child } = await familyOfTwo();

    const response = await addCompetition(parent, [child, child]);

    expect(response.body.error.code).toBe('too-few-participants');
  });

  test('someone from another family cannot take part', async () => {
    const { server, parent, child } = await familyOfTwo();

    const response = await addCompetition(parent, [child, await foundFamily(server)]);

    expect(response.status).toBe(403);
  });
});

describe('the one-child rule', () => {
  test('an only child can race a parent', async () => {
    const { parent, child } = await familyOfTwo();

    const response = await addCompetition(parent, [child, parent]);

    expect(response.status).toBe(201);
  });

  test('with two children a parent cannot take part', async () => {
    const { parent, child } = await familyOfFour();

    const response = await addCompetition(parent, [child, parent]);

    expect(response).toMatchObject({ status: 409, body: { error: { code: 'parents-cannot-compete' } } });
  });

  test('a running competition plays out when a second child joins', async () => {
    const { parent, competition } = await raceWithParentThenSecondChild();

    const response = await logPoints(parent, competition, parent);

    expect(response.status).toBe(201);
  });

  test('an edit that keeps the participants is not checked again', async () => {
    const { parent, child, competition } = await raceWithParentThenSecondChild();

    const response = await editCompetition(parent, competition, { participantIds: [parent.id, child.id] });

    expect(response.status).toBe(200);
  });

  test('a change of participants is checked again', async () => {
    const { parent, sibling, competition } = await raceWithParentThenSecondChild();

    const response = await editCompetition(parent, competition, { participantIds: [parent.id, sibling.id] });

    expect(response.body.error.code).toBe('parents-cannot-compete');
  });
});

describe('deleting a competition', () => {
  test('phones hear that it and its entries have gone', async () => {
    const { parent, child, competition, entry } = await raceWithEntry();
    const { cursor } = await child.sync();

    await deleteCompetition(parent, competition);

    const { removed } = await child.sync(cursor);
    expect(removed).toEqual({ competitions: [competition.id], pointEntries: [entry.id] });
  });

  test('members lose its points and keep those from other competitions', async () => {
    const { parent, child, sibling, competition } = await raceWithEntry();
    await logPoints(parent, await bodyOf(addCompetition(parent, [child, sibling])), child, 5);

    await deleteCompetition(parent, competition);

    expect(await pointsOf(child)).toBe(5);
  });

  test('a finished one cannot be deleted', async () => {
    const { parent, competition } = await wonRace();

    const response = await deleteCompetition(parent, competition);

    expect(response).toMatchObject({ status: 409, body: { error: { code: 'competition-finished' } } });
  });
});
