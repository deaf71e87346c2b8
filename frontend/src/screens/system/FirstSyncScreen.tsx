import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/design/Screen';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Spinner } from '../../components/feedback/Spinner';
import { useAction } from '../../hooks/useAction';
import { useAppState } from '../../hooks/useAppState';
import { useClient } from '../../providers/client-context';
import { SignOutButton } from '../welcome/SignOutButton';

/** Between signing in and the family's first arrival on this phone. */
export function FirstSyncScreen(): ReactNode {
  const { t } = useTranslation();
  const client = useClient();
  const isOffline = useAppState((state) => state.isOffline);
  const retry = useAction(() => client.catchUp());
  return (
    <Screen isCentred footer={<SignOutButton look="link" />}>
      {isOffline ? (
        <EmptyState
          message={t('errors.unreachable')}
          action={{ label: t('common.retry'), onPress: retry.run, isBusy: retry.isBusy }}
        />
      ) : (
        <Spinner />
      )}
    </Screen>
  );
}
