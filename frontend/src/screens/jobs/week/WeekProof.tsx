import type { JobWeek } from '@duckrow/domain/jobs/jobs';
import type { ProofSubject } from '@duckrow/domain/submissions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/feedback/Notice';
import { triesAt } from '../../../features/proof/subjects';
import { useRecords } from '../../../hooks/useRecords';
import { LargePhoto } from '../../proof/LargePhoto';
import { ProofHistory } from '../../proof/ProofHistory';

/** A week's tries. Those of an old week are not on the phone, but the week keeps its last photo and comment. */
export function WeekProof({ week }: { week: JobWeek }): ReactNode {
  const { title, photoPath, comment } = week;
  const { t } = useTranslation();
  const subject: ProofSubject = { kind: 'job', itemId: week.jobId, weekOf: week.weekOf };
  const tries = triesAt(useRecords('submissions'), subject);
  if (tries.length > 0) return <ProofHistory subject={subject} title={title} />;

  return (
    <>
      {comment ? (
        <Notice tone="plain" icon="chatbubble" message={t('common.quoted', { text: comment })} />
      ) : null}
      {photoPath ? <LargePhoto path={photoPath} title={title} /> : null}
    </>
  );
}
