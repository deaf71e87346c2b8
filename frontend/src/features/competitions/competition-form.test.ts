import { randomUUID } from 'node:crypto';
import { competitionRecord, MOST_POINTS, newActivity } from '../../../../test/factories/competitions';
import { TEST_START } from '../../../../test/server/test-server';
import { blankForm, competitionFormSchema, rematchForm, withFinishLine } from './competition-form';

const [mum, mia, leo] = ['parent', 'child', 'child'].map((role) => ({ id: randomUUID(), role }));
const household = { members: [mum, mia, leo], zone: 'Europe/London', now: TEST_START };

function check(typed, edited?) {
  const form = { ...blankForm(household), name: 'Race', activities: [newActivity('Tidy up', 10)], ...typed };
  return competitionFormSchema(household, edited).safeParse(form);
}

const refusalAt = (field, code) => [{ path: [field], params: { code } }];

test('the last day becomes the end of that day in the family’s zone', () => {
  expect(check({ mode: 'mostPoints', endsAt: '2027-07-01' }).data.endsAt).toBe('2027-07-01T22:59:59.999Z');
});

test('today can be the last day', () => {
  expect(check({ mode: 'mostPoints', endsAt: '2027-01-07' }).success).toBe(true);
});

test('yesterday cannot be the last day', () => {
  const { error } = check({ mode: 'mostPoints', endsAt: '2027-01-06' });

  expect(error.issues).toMatchObject(refusalAt('endsAt', 'end-passed'));
});

test('a target can be typed in Arabic digits', () => {
  expect(check({ target: ' ٧٥ ' }).data.target).toBe(75);
});

test('a bad target does not hold up a most-points competition', () => {
  expect(check({ mode: 'mostPoints', target: 'lots' }).data.target).toBeNull();
});

test('terms that locked while the editor was open are saved as they stand', () => {
  const locked = competitionRecord({ participantIds: [mia.id, leo.id], entryCount: 1 });

  expect(check({ name: 'Renamed', target: '20' }, locked).data).toMatchObject({
    name: 'Renamed',
    target: 50,
  });
});

describe('in a race with a parent, after a second child has joined', () => {
  const race = competitionRecord({ participantIds: [mia.id, mum.id] });

  test('the participants can stay as they are', () => {
    expect(check({ participantIds: [mum.id, mia.id] }, race).success).toBe(true);
  });

  test('changed participants cannot include the parent', () => {
    const { error } = check({ participantIds: [mia.id, mum.id, leo.id] }, race);

    expect(error.issues).toMatchObject(refusalAt('participantIds', 'parents-cannot-compete'));
  });

  test('a rematch leaves the parent out', () => {
    expect(rematchForm(race, household).participantIds).toEqual([mia.id]);
  });
});

test('a rematch lasts as long as the original', () => {
  const later = { ...household, now: '2027-02-01T09:00:00.000Z' };

  expect(rematchForm(competitionRecord(MOST_POINTS), later).endsAt).toBe('2027-02-04');
});

test('a change of mode takes the suggested end along', () => {
  const { data } = check({ mode: 'mostPoints' });

  expect(withFinishLine({ mode: 'mostPoints' }, data)).toEqual({
    mode: 'mostPoints',
    endsAt: '2027-01-14T23:59:59.999Z',
    target: null,
  });
});
