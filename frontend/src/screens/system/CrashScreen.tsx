import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/design/Screen';
import { EmptyState } from '../../components/feedback/EmptyState';
import { useServices } from '../../providers/client-context';

export function CrashScreen(): ReactNode {
  const { t } = useTranslation();
  const { system } = useServices();
  return (
    <Screen isCentred>
      <EmptyState
        message={t('system.crashed')}
        action={{
          label: t('system.restart'),
          icon: 'refresh',
          look: 'solid',
          onPress: () => void system.restart(),
        }}
      />
    </Screen>
  );
}
