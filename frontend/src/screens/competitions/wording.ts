import type { Competition } from '@duckrow/domain/competitions/competitions';
import type { Member } from '@duckrow/domain/members';
import type { TFunction } from 'i18next';

const PODIUM = ['first', 'second', 'third'] as const;

export function describePlace(rank: number, t: TFunction): string {
  return t(`race.place.${PODIUM[rank - 1] ?? 'later'}`, { rank });
}

export function describeGoal({ target }: Competition, t: TFunction): string {
  return target === null ? t('competitions.mode.mostPoints') : t('competitions.firstTo', { target });
}

export function describeResult([winner, ...others]: Member[], t: TFunction): string {
  if (!winner) return t('winner.nobody');
  return others.length > 0 ? t('winner.tie') : t('winner.wins', { name: winner.displayName });
}

export function namesOf(members: Member[]): string[] {
  return members.map((member) => member.displayName);
}
