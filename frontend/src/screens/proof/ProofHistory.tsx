import type { ProofSubject } from '@duckrow/domain/submissions';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/design/Button';
import { triesAt } from '../../features/proof/subjects';
import { useRecords } from '../../hooks/useRecords';
import { UndoButton } from '../review/UndoButton';
import { useReviewQueue } from '../review/useReviewQueue';
import { EarlierTries } from './EarlierTries';
import { LargePhoto } from './LargePhoto';
import { SenderNotice } from './SenderNotice';
import { VerdictNotice } from './VerdictNotice';

/** An item's latest photo with its verdict, a parent's way to review or undo it, and the earlier tries. */
export function ProofHistory({ subject, title }: { subject: ProofSubject; title: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queue = useReviewQueue();
  const latest = triesAt(useRecords('submissions'), subject).at(-1);
  if (!latest) return null;

  return (
    <>
      <VerdictNotice submission={latest} />
      <LargePhoto path={latest.photoPath} title={title} />
      <SenderNotice submission={latest} />
      {queue.includes(latest) && (
        <Button
          icon="checkmark-done"
          label={t('review.title')}
          onPress={() => navigation.navigate('Review', { id: latest.id })}
        />
      )}
      <UndoButton submission={latest} />
      <EarlierTries submission={latest} />
    </>
  );
}
