import type { CreatedRecord } from '@duckrow/domain/creators';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';
import { useRecord } from '../../hooks/useRecords';

/** Names the parent who added a record for a child. Nothing when the child added it. */
export function AddedByNotice({ record }: { record: CreatedRecord }): ReactNode {
  const { t } = useTranslation();
  const name = useRecord('members', record.createdBy)?.displayName ?? t('common.aParent');
  if (record.createdBy === record.childId) return null;
  return <Notice tone="plain" icon="person" message={t('records.addedBy', { name })} />;
}
