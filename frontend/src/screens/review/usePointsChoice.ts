import { activitiesOpenTo, lastActivityForJob } from '@duckrow/domain/competitions/approval-points';
import type { Activity } from '@duckrow/domain/competitions/competitions';
import type { Submission } from '@duckrow/domain/submissions';
import { useState } from 'react';
import { useRecords } from '../../hooks/useRecords';
import { useNow } from '../../hooks/useTime';

export interface PointsChoice {
  /** The activities of the running competitions that the child is in. */
  open: Activity[];
  chosen: Activity | undefined;
  choose: (activity: Activity | undefined) => void;
}

/** The activity to log along with an approval. A weekly job starts with the one that was logged for it last time. */
export function usePointsChoice({ childId, itemId }: Submission): PointsChoice {
  const open = activitiesOpenTo(childId, useRecords('competitions'), useNow());
  const entries = useRecords('pointEntries');
  const [picked, choose] = useState(() => lastActivityForJob(itemId, entries, open));
  const chosen = open.find(
    ({ id, competitionId }) => id === picked?.id && competitionId === picked.competitionId,
  );
  return { open, chosen, choose };
}
