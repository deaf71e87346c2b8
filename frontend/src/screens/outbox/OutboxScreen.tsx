import { sortBy } from '@duckrow/domain/lists';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListScreen } from '../../components/design/ListScreen';
import { EmptyState } from '../../components/feedback/EmptyState';
import { isUnsent, type QueuedWrite } from '../../features/outbox/queued-write';
import { useAction } from '../../hooks/useAction';
import { useAppState } from '../../hooks/useAppState';
import { useClient } from '../../providers/client-context';
import { UnsentWriteCard } from './UnsentWriteCard';
import { useDiscard } from './useDiscard';

export function OutboxScreen(): ReactNode {
  const { t } = useTranslation();
  const { outbox } = useClient();
  const unsent = useAppState((state) => state.outbox).filter(isUnsent);
  const retry = useAction((write: QueuedWrite) => outbox.retry(write));
  const discard = useDiscard();

  return (
    <ListScreen
      title={t('outbox.title')}
      items={sortBy(unsent, (write) => (write.state === 'refused' ? 0 : 1))}
      keyOf={(write) => write.key}
      renderItem={(write) => (
        <UnsentWriteCard
          write={write}
          onRetry={() => retry.run(write)}
          onDiscard={() => discard.run([write])}
        />
      )}
      whenEmpty={<EmptyState message={t('outbox.empty')} />}
    />
  );
}
