import fc from 'fast-check';
import { cleanUp } from '../../../../test/clean-up';
import {
  addCompetition,
  MOST_POINTS,
  pointsIn,
  RACE_END,
  siblingsInRace,
  withdraw,
} from '../../../../test/factories/competitions';
import { bodyOf } from '../../../../test/server/people';

const DRAFT_COUNT = 10;

const anyDraft = fc.record({
  race: fc.constantFrom('firstTo', 'mostPoints'),
  scorer: fc.constantFrom('child', 'sibling'),
  points: fc.constantFrom(5, 10, 50),
});

// Steps share a few drafts, so most plays hold retries, and withdrawals both before and after the entry.
const anyStep = fc.record({
  action: fc.oneof(
    { arbitrary: fc.constant('send'), weight: 14 },
    { arbitrary: fc.constant('withdraw'), weight: 6 },
    { arbitrary: fc.constant('reachTheEnd'), weight: 1 },
  ),
  draft: fc.nat(DRAFT_COUNT - 1),
  by: fc.constantFrom('parent', 'otherParent'),
});

const anyPlay = fc.record({
  drafts: fc.array(anyDraft, { minLength: DRAFT_COUNT, maxLength: DRAFT_COUNT }),
  steps: fc.array(anyStep, { maxLength: 30, size: 'max' }),
});

/** Plays the steps in two races at once, and returns what a phone would hold before and after each. */
async function play({ drafts, steps }) {
  const family = await siblingsInRace({ target: 20 });
  const { server, parent, child, sibling } = family;
  const races = {
    firstTo: family.competition,
    mostPoints: await bodyOf(addCompetition(parent, [child, sibling], MOST_POINTS)),
  };
  const entries = drafts.map(({ race, scorer, points }) => ({
    ...pointsIn(races[race], points),
    memberId: family[scorer].id,
  }));
  const actions = {
    send: (sender, entry) => sender.post('/point-entries', entry),
    withdraw,
    reachTheEnd: () => server.runUntil(RACE_END),
  };

  const played = [];
  let before = (await child.sync()).records;
  for (const { action, draft, by } of steps) {
    const entry = entries[draft];
    await actions[action](family[by], entry);
    const after = (await child.sync()).records;
    played.push({ action, entry, before, after });
    before = after;
  }
  return played;
}

function afterEveryStep(check) {
  expect.hasAssertions();
  const property = fc.asyncProperty(anyPlay, async (script) => (await play(script)).forEach(check));
  return fc.assert(property.afterEach(cleanUp), { seed: 4, numRuns: 20 });
}

function standingPoints(entries, memberId) {
  return entries
    .filter((entry) => entry.memberId === memberId && entry.withdrawnAt === null)
    .reduce((sum, entry) => sum + entry.points, 0);
}

describe('over any order of entries, retries and withdrawals', () => {
  test('totals equal the standing entries', () =>
    afterEveryStep(({ after }) => {
      for (const { id, participantIds, totals } of after.competitions) {
        const entries = after.pointEntries.filter((entry) => entry.competitionId === id);
        for (const memberId of participantIds) {
          expect(totals[memberId] ?? 0).toBe(standingPoints(entries, memberId));
        }
      }
    }));

  test('a member’s points are the sum of their standing entries', () =>
    afterEveryStep(({ after }) => {
      for (const { id, points } of after.members) expect(points).toBe(standingPoints(after.pointEntries, id));
    }));

  test('a retry changes nothing', () =>
    afterEveryStep(({ action, entry, before, after }) => {
      const isRetry = action === 'send' && before.pointEntries.some(({ id }) => id === entry.id);
      if (isRetry) expect(after).toEqual(before);
    }));

  test('a finished result never changes', () =>
    afterEveryStep(({ before, after }) => {
      const finished = before.competitions.filter(({ status }) => status === 'finished');
      for (const result of finished) expect(after.competitions).toContainEqual(result);
    }));

  test('the winner of a first-to-target race is the only one to have reached it', () =>
    afterEveryStep(({ after }) => {
      const { participantIds, totals, target, winnerIds } = after.competitions.find(
        ({ mode }) => mode === 'firstTo',
      );
      expect(participantIds.filter((id) => totals[id] >= target)).toEqual(winnerIds);
    }));
});
