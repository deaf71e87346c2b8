import { competitionRecord, entryRecord, MOST_POINTS, RACE_END } from '../../../test/factories/competitions';
import { TEST_START } from '../../../test/server/test-server';
import { activitiesOpenTo, lastActivityForJob } from './approval-points';

describe('the activities offered with an approval', () => {
  test('they come from the competitions that the child takes part in', () => {
    const hers = competitionRecord();
    const others = competitionRecord({ id: 'others', participantIds: ['leo', 'ava'] });

    expect(activitiesOpenTo('mia', [hers, others], TEST_START)).toEqual(hers.activities);
  });

  test('a competition past its end offers none, even before the phone hears of the finish', () => {
    expect(activitiesOpenTo('mia', [competitionRecord(MOST_POINTS)], RACE_END)).toEqual([]);
  });
});

describe('the last choice for a weekly job', () => {
  const { activities } = competitionRecord();
  const [tidy, read] = activities;
  const tidied = entryRecord({ jobId: 'bins', entryNumber: 1 });
  const thenRead = entryRecord({
    jobId: 'bins',
    entryNumber: 2,
    activityId: read.id,
    activityName: read.name,
  });

  test('it is the activity of the latest entry for that job', () => {
    expect(lastActivityForJob('bins', [thenRead, tidied], activities)).toBe(read);
  });

  test('entries for other jobs do not count', () => {
    expect(lastActivityForJob('fish', [tidied], activities)).toBeUndefined();
  });

  test('a withdrawn entry does not count', () => {
    expect(lastActivityForJob('bins', [tidied, { ...thenRead, withdrawnAt: TEST_START }], activities)).toBe(
      tidy,
    );
  });

  test('after a rematch it is the activity of the same name', () => {
    const rematch = competitionRecord({ id: 'rematch' });

    expect(lastActivityForJob('bins', [tidied], rematch.activities)).toMatchObject({ id: 'rematch-tidy' });
  });

  test('an activity that has been removed is not offered', () => {
    expect(lastActivityForJob('bins', [tidied], [read])).toBeUndefined();
  });
});
