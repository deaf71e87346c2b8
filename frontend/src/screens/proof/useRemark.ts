import type { Submission } from '@duckrow/domain/submissions';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../hooks/useRecords';
import { useMe } from '../../providers/membership-context';

/** The comment on a try, with who made it. Null if there is none. */
export function useRemark({ comment, reviewedBy }: Submission): string | null {
  const { t } = useTranslation();
  const me = useMe();
  const reviewer = useRecord('members', reviewedBy);
  if (!comment) return null;
  if (reviewedBy === me.id) return t('proof.youSaid', { comment });
  return t('proof.theySaid', { name: reviewer?.displayName ?? t('common.aParent'), comment });
}
