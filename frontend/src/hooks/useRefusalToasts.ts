import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { showProblem } from '../components/feedback/toasts';
import { useClient } from '../providers/client-context';

/** Says at once, on whatever screen, when the server refuses a queued write. Home keeps showing it afterwards. */
export function useRefusalToasts(): void {
  const { t } = useTranslation();
  const { store } = useClient();

  useEffect(
    () =>
      store.subscribe((state, previous) => {
        const reason = state.outbox.find((write) => write.reason && !previous.outbox.includes(write))?.reason;
        if (reason) showProblem(t('outbox.refusedBecause', { reason: t(`errors.${reason}`) }));
      }),
    [store, t],
  );
}
