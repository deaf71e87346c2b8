import { sortBy } from '../lists';
import type { Competition, PointEntry } from './competitions';

type Score = Pick<PointEntry, 'memberId' | 'points'>;

export interface Standing extends Score {
  /** Equal points share a rank, and the next rank is skipped: 1, 1, 3. */
  rank: number;
  /** Points short of the target or, where there is none, of the leader. */
  toGo: number;
  /** How far along the lane, from 0 to 1. */
  progress: number;
}

function totalOf({ totals }: Competition, memberId: string): number {
  return totals[memberId] ?? 0;
}

function highestTotal({ totals }: Competition): number {
  return Math.max(0, ...Object.values(totals));
}

/** Without a target, a lane has room for one more activity, so that the leader moves when scoring too. */
function laneLength(competition: Competition): number {
  const bestActivity = Math.max(...competition.activities.map((activity) => activity.points));
  return competition.target ?? highestTotal(competition) + bestActivity;
}

/** Every participant, best first. Rank 1 does not make a winner: only `winnerIds` does. */
export function standingsOf(competition: Competition): Standing[] {
  const goal = competition.target ?? highestTotal(competition);
  const standings = competition.participantIds.map((memberId) => {
    const points = totalOf(competition, memberId);
    const ahead = Object.values(competition.totals).filter((total) => total > points);
    return {
      memberId,
      points,
      rank: ahead.length + 1,
      toGo: Math.max(0, goal - points),
      progress: Math.min(1, points / laneLength(competition)),
    };
  });
  return sortBy(standings, (standing) => standing.rank);
}

/** All who share the highest total, which is everyone until somebody scores. */
export function leaderIdsOf(competition: Competition): string[] {
  const highest = highestTotal(competition);
  return competition.participantIds.filter((memberId) => totalOf(competition, memberId) === highest);
}

export function isTargetReached(competition: Competition): boolean {
  return competition.target !== null && highestTotal(competition) >= competition.target;
}

/** Whether these points would be the first to reach the target. */
export function wouldWin(competition: Competition, { memberId, points }: Score): boolean {
  const { status, target } = competition;
  if (status === 'finished' || target === null || isTargetReached(competition)) return false;
  return totalOf(competition, memberId) + points >= target;
}

/** A tie on zero is a shared win too, but not one to celebrate. */
export function deservesConfetti(competition: Competition): boolean {
  return competition.winnerIds.some((memberId) => totalOf(competition, memberId) > 0);
}

function addToTotal(competition: Competition, memberId: string, points: number): Competition {
  const total = totalOf(competition, memberId) + points;
  return { ...competition, totals: { ...competition.totals, [memberId]: total } };
}

/** Counts an entry and names no winner, so a phone can use it for entries that are still waiting. */
export function withEntry(competition: Competition, { memberId, points }: Score): Competition {
  return { ...addToTotal(competition, memberId, points), entryCount: competition.entryCount + 1 };
}

export function withEntryWithdrawn(competition: Competition, { memberId, points }: Score): Competition {
  return addToTotal(competition, memberId, -points);
}
