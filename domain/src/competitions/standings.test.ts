import { competitionRecord, MOST_POINTS } from '../../../test/factories/competitions';
import { deservesConfetti, standingsOf, withEntry, wouldWin } from './standings';

describe('standings', () => {
  test('equal points share a rank, and the next rank is skipped', () => {
    const race = competitionRecord({ totals: { leo: 20, ava: 20 } });

    expect(standingsOf(race)).toMatchObject([
      { memberId: 'leo', rank: 1 },
      { memberId: 'ava', rank: 1 },
      { memberId: 'mia', rank: 3, points: 0 },
    ]);
  });

  test('the distance to go is to the target', () => {
    const race = competitionRecord({ totals: { mia: 40 } });

    expect(standingsOf(race)[0]).toMatchObject({ toGo: 10, progress: 0.8 });
  });

  test('passing the target stops at the finish line', () => {
    const race = competitionRecord({ totals: { mia: 55 } });

    expect(standingsOf(race)[0]).toMatchObject({ points: 55, toGo: 0, progress: 1 });
  });

  test('without a target the distance is to the leader', () => {
    const race = competitionRecord({ ...MOST_POINTS, totals: { mia: 20, leo: 5 } });

    expect(standingsOf(race).map(({ toGo }) => toGo)).toEqual([0, 15, 20]);
  });

  test('without a target the leader still moves on by scoring', () => {
    const [before] = standingsOf(competitionRecord({ ...MOST_POINTS, totals: { mia: 10 } }));
    const [after] = standingsOf(competitionRecord({ ...MOST_POINTS, totals: { mia: 15 } }));

    expect(after.progress).toBeGreaterThan(before.progress);
  });

  test('everyone is on the start line until somebody scores', () => {
    const race = competitionRecord(MOST_POINTS);

    expect(standingsOf(race).map(({ progress }) => progress)).toEqual([0, 0, 0]);
  });
});

describe('whether an entry would win', () => {
  test.each([
    [9, false],
    [10, true],
    [11, true],
  ])('%i points with 10 to go: %s', (points, expected) => {
    const race = competitionRecord({ totals: { mia: 40 } });

    expect(wouldWin(race, { memberId: 'mia', points })).toBe(expected);
  });

  test('no entry wins a most-points competition', () => {
    expect(wouldWin(competitionRecord(MOST_POINTS), { memberId: 'mia', points: 100 })).toBe(false);
  });

  test('no entry wins behind a waiting one that reaches the target', () => {
    const race = withEntry(competitionRecord(), { memberId: 'leo', points: 50 });

    expect(wouldWin(race, { memberId: 'mia', points: 50 })).toBe(false);
  });
});

describe('confetti', () => {
  test('a win with points gets it', () => {
    expect(deservesConfetti(competitionRecord({ winnerIds: ['mia'], totals: { mia: 50 } }))).toBe(true);
  });

  test('a tie on zero does not', () => {
    expect(deservesConfetti(competitionRecord({ winnerIds: ['mia', 'leo', 'ava'] }))).toBe(false);
  });
});
