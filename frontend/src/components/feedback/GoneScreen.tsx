import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../design/Screen';
import { EmptyState } from './EmptyState';

/** Stands in for a screen whose record is not on this phone: deleted, or named by a notification that came first. */
export function GoneScreen({ title }: { title: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={title}>
      <EmptyState message={t('common.gone')} />
    </Screen>
  );
}
