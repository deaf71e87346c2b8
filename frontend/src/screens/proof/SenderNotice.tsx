import type { Submission } from '@duckrow/domain/submissions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';
import { useRecord } from '../../hooks/useRecords';

/** Names the parent who sent a photo for a child. Nothing when the child sent it. */
export function SenderNotice({ submission }: { submission: Submission }): ReactNode {
  const { t } = useTranslation();
  const sender = useRecord('members', submission.sentBy);
  if (submission.sentBy === submission.childId) return null;
  return (
    <Notice
      tone="plain"
      icon="person"
      message={t('proof.sentBy', { name: sender?.displayName ?? t('common.aParent') })}
    />
  );
}
