import {
  editCompetition,
  MOST_POINTS,
  RACE_END,
  raceWithEntry,
  siblingsInRace,
  withdraw,
  wonRace,
} from '../../../../test/factories/competitions';
import { bodyOf, joinAsChild } from '../../../../test/server/people';

describe('before the first entry', () => {
  test('only the fields that are sent change', async () => {
    const { parent, competition } = await siblingsInRace();

    const edited = await bodyOf(editCompetition(parent, competition, { target: 80 }));

    expect(edited).toEqual({ ...competition, target: 80 });
  });

  test('a change of mode drops the target', async () => {
    const { parent, competition } = await siblingsInRace();

    const edited = await bodyOf(
      editCompetition(parent, competition, { mode: 'mostPoints', endsAt: RACE_END }),
    );

    expect(edited).toMatchObject({ endsAt: RACE_END, target: null });
  });

  test('a change to most points needs an end', async () => {
    const { parent, competition } = await siblingsInRace();

    const response = await editCompetition(parent, competition, { mode: 'mostPoints' });

    expect(response).toMatchObject({ status: 400, body: { error: { code: 'end-needed' } } });
  });

  test('the end cannot move into the past', async () => {
    const { parent, competition } = await siblingsInRace(MOST_POINTS);

    const response = await editCompetition(parent, competition, { endsAt: '2027-01-06T23:59:59Z' });

    expect(response.body.error.code).toBe('end-passed');
  });
});

describe('after the first entry', () => {
  test.each([
    ['mode', {}, MOST_POINTS],
    ['target', {}, { target: 10 }],
    ['end', MOST_POINTS, { endsAt: '2027-01-20T23:59:59Z' }],
  ])('the %s is locked', async (_term, fields, edit) => {
    const { parent, competition } = await raceWithEntry(fields);

    const response = await editCompetition(parent, competition, edit);

    expect(response).toMatchObject({ status: 409, body: { error: { code: 'competition-locked' } } });
  });

  test('the participants are locked', async () => {
    const { parent, competition } = await raceWithEntry();
    const participantIds = [...competition.participantIds, (await joinAsChild(parent, 'Ava')).id];

    const response = await editCompetition(parent, competition, { participantIds });

    expect(response.body.error.code).toBe('competition-locked');
  });

  test('withdrawing that entry unlocks nothing', async () => {
    const { parent, competition, entry } = await raceWithEntry();
    await withdraw(parent, entry);

    const response = await editCompetition(parent, competition, { target: 10 });

    expect(response.body.error.code).toBe('competition-locked');
  });

  test('a new name may come with the locked terms unchanged', async () => {
    const { parent, competition } = await raceWithEntry();

    const edited = await bodyOf(
      editCompetition(parent, competition, { ...competition, name: 'Winter race' }),
    );

    expect(edited.name).toBe('Winter race');
  });

  test('the entry keeps the name and points that its activity had', async () => {
    const { parent, competition, entry } = await raceWithEntry();
    const activities = [{ id: entry.activityId, name: 'Tidy everything', points: 99 }];

    await bodyOf(editCompetition(parent, competition, { activities }));

    expect(await parent.list('/point-entries')).toMatchObject([{ activityName: 'Tidy up', points: 10 }]);
  });
});

test('a finished competition cannot be edited', async () => {
  const { parent, competition } = await wonRace();

  const response = await editCompetition(parent, competition, { name: 'Winter race' });

  expect(response).toMatchObject({ status: 409, body: { error: { code: 'competition-finished' } } });
});
