import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';
import { useAppState } from '../../hooks/useAppState';
import { useDiscard } from '../outbox/useDiscard';

/** Tells of writes left behind by a session that the server ended, and offers to discard them. */
export function StrandedWritesNotice(): ReactNode {
  const { t } = useTranslation();
  const writes = useAppState((state) => state.strandedWrites);
  const discard = useDiscard();
  const count = writes.length;
  if (count === 0) return null;
  return (
    <Notice
      tone="amber"
      icon="cloud-upload"
      message={t('welcome.stranded', { count })}
      action={{ label: t('outbox.discard'), onPress: () => discard.run(writes) }}
    />
  );
}
