import type { Submission } from '@duckrow/domain/submissions';
import type { ReactNode } from 'react';
import { Card } from '../../components/design/Card';
import { triesAt } from '../../features/proof/subjects';
import { useRecords } from '../../hooks/useRecords';
import { TryRow } from './TryRow';

/** The tries that came before this one, latest first. */
export function EarlierTries({ submission }: { submission: Submission }): ReactNode {
  const earlier = triesAt(useRecords('submissions'), submission).filter(
    (each) => each.tryNumber < submission.tryNumber,
  );
  if (earlier.length === 0) return null;
  return (
    <Card hasRows>
      {earlier.reverse().map((each) => (
        <TryRow key={each.id} submission={each} />
      ))}
    </Card>
  );
}
