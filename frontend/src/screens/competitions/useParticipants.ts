import type { Competition } from '@duckrow/domain/competitions/competitions';
import { standingsOf, type Standing } from '@duckrow/domain/competitions/standings';
import type { Member } from '@duckrow/domain/members';
import { useMembers } from '../../hooks/useRecords';

export interface Participant extends Standing {
  member: Member;
}

/** The standings with the member that each belongs to, best first. */
export function useParticipants(competition: Competition): Participant[] {
  const members = useMembers();
  return standingsOf(competition).flatMap((standing) => {
    const member = members.find(({ id }) => id === standing.memberId);
    return member ? { ...standing, member } : [];
  });
}

export function useWinners({ winnerIds }: Competition): Member[] {
  return useMembers().filter(({ id }) => winnerIds.includes(id));
}
