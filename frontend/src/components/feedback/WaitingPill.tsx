import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '../design/Pill';

/** Marks a record whose write is still in the outbox. */
export function WaitingPill({ hasFile = false }: { hasFile?: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <Pill
      icon="cloud-upload"
      tone="plain"
      label={t(hasFile ? 'outbox.waitingToUpload' : 'outbox.waitingToSend')}
    />
  );
}
