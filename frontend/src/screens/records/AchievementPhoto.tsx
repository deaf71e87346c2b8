import type { Achievement } from '@duckrow/domain/achievements';
import type { ProofSubject } from '@duckrow/domain/submissions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';
import { triesAt } from '../../features/proof/subjects';
import { useRecords } from '../../hooks/useRecords';
import { LargePhoto } from '../proof/LargePhoto';
import { ProofHistory } from '../proof/ProofHistory';
import { AddedByNotice } from './AddedByNotice';

/** An achievement's photo, with its verdict and earlier tries where this phone has them. */
export function AchievementPhoto({ achievement }: { achievement: Achievement }): ReactNode {
  const { id, title, photoPath, status, comment } = achievement;
  const { t } = useTranslation();
  const subject: ProofSubject = { kind: 'achievement', itemId: id };
  const latest = triesAt(useRecords('submissions'), subject).at(-1);
  if (latest?.status === status && latest.photoPath === photoPath)
    return <ProofHistory subject={subject} title={title} />;

  // A sibling gets no tries, old ones leave the cache, and an unsent change has none yet.
  return (
    <>
      {comment !== null && (
        <Notice
          tone={status === 'approved' ? 'green' : 'amber'}
          icon="chatbubble"
          message={t('common.quoted', { text: comment })}
        />
      )}
      <LargePhoto path={photoPath} title={title} />
      <AddedByNotice record={achievement} />
    </>
  );
}
