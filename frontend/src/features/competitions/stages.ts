import { isRunning, type Competition } from '@duckrow/domain/competitions/competitions';
import { isTargetReached } from '@duckrow/domain/competitions/standings';
import type { Instant } from '@duckrow/domain/time/instants';

type Stage = 'running' | 'awaitingResult' | 'finished';

/** Only the server names winners, so a race that looks over on this phone waits for its result. */
export function stageOf(competition: Competition, now: Instant): Stage {
  if (competition.status === 'finished') return 'finished';
  return isRunning(competition, now) && !isTargetReached(competition) ? 'running' : 'awaitingResult';
}
