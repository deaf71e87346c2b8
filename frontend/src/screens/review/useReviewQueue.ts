import { sortBy } from '@duckrow/domain/lists';
import type { Submission } from '@duckrow/domain/submissions';
import { useMemo } from 'react';
import { useAppState } from '../../hooks/useAppState';
import { useIsParent } from '../../providers/membership-context';

/** The photos that have reached the server and wait for this member's verdict, oldest first. None for a child. */
export function useReviewQueue(): Submission[] {
  const isParent = useIsParent();
  const submissions = useAppState((state) => (isParent ? state.confirmed.submissions : undefined));
  return useMemo(() => {
    const pending = Array.from(submissions?.values() ?? []).filter(
      (submission) => submission.status === 'pending',
    );
    return sortBy(pending, (submission) => submission.receivedAt);
  }, [submissions]);
}
