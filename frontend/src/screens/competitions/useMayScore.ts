import { stageOf } from '../../features/competitions/stages';
import { useRecord } from '../../hooks/useRecords';
import { useNow } from '../../hooks/useTime';
import { useIsParent } from '../../providers/membership-context';

/** Whether this member can log and withdraw points in a competition right now. */
export function useMayScore(competitionId: string): boolean {
  const isParent = useIsParent();
  const competition = useRecord('competitions', competitionId);
  const now = useNow();
  return isParent && competition !== undefined && stageOf(competition, now) === 'running';
}
