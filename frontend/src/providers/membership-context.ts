import type { Family, Membership } from '@duckrow/domain/families';
import type { Member } from '@duckrow/domain/members';
import { createContext, useContext } from 'react';

export const MembershipContext = createContext<Membership | null>(null);

function useMembership(): Membership {
  const membership = useContext(MembershipContext);
  if (!membership) throw new Error('This screen is only for members of a family');
  return membership;
}

export function useMe(): Member {
  return useMembership().member;
}

export function useIsParent(): boolean {
  return useMe().role === 'parent';
}

export function useFamily(): Family {
  return useMembership().family;
}
