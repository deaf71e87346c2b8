import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../components/feedback/DialogProvider';
import type { QueuedWrite } from '../../features/outbox/queued-write';
import { useAction } from '../../hooks/useAction';
import type { Action } from '../../hooks/useOneAtATime';
import { useClient } from '../../providers/client-context';

/** Asks, and then drops writes that never reached the server. */
export function useDiscard(): Action<QueuedWrite[]> {
  const { t } = useTranslation();
  const { outbox } = useClient();
  const confirm = useConfirm();
  return useAction(async (writes: QueuedWrite[]) => {
    const isSure = await confirm({
      icon: 'trash',
      tone: 'red',
      title: t('outbox.discardTitle'),
      message: t('outbox.discardMessage'),
      action: t('outbox.discard'),
    });
    if (isSure) await outbox.remove(writes);
  });
}
