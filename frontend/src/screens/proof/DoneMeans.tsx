import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';

export function DoneMeans({ text }: { text: string | null | undefined }): ReactNode {
  const { t } = useTranslation();
  return text ? (
    <Notice tone="purple" icon="checkmark-done" message={t('proof.doneMeansLine', { text })} />
  ) : null;
}
