import type { Submission } from '@duckrow/domain/submissions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';
import { useRecord } from '../../hooks/useRecords';
import { dotted } from '../../i18n/formats';
import { useFormats } from '../../providers/FormatsProvider';
import { useMe } from '../../providers/membership-context';

/** Who decided on a try, when, and what they said. Nothing while it waits. */
export function VerdictNotice({ submission }: { submission: Submission }): ReactNode {
  const { status, comment, reviewedAt, reviewedBy } = submission;
  const { t } = useTranslation();
  const formats = useFormats();
  const { role } = useMe();
  const name = useRecord('members', reviewedBy)?.displayName ?? t('common.aParent');
  if (status === 'pending' || !reviewedAt) return null;

  const verdict = dotted(t(`verdict.${role}.${status}`, { name }), formats.moment(reviewedAt));
  const message = comment ? `${verdict}\n${t('common.quoted', { text: comment })}` : verdict;
  if (status === 'approved') return <Notice tone="green" icon="checkmark-circle" message={message} />;
  return <Notice tone="amber" icon="refresh-circle" message={message} />;
}
