import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../../components/design/Button';
import { useConfirm } from '../../components/feedback/DialogProvider';
import { isUnsent } from '../../features/outbox/queued-write';
import { useAction } from '../../hooks/useAction';
import { useClient } from '../../providers/client-context';

export function SignOutButton({ look }: Pick<ButtonProps, 'look'>): ReactNode {
  const { t } = useTranslation();
  const client = useClient();
  const confirm = useConfirm();

  const signOut = useAction(async () => {
    const count = client.store.getState().outbox.filter(isUnsent).length;
    const isSure =
      count === 0 ||
      (await confirm({
        icon: 'cloud-offline',
        tone: 'red',
        title: t('signOut.unsentTitle'),
        message: t('signOut.unsentMessage', { count }),
        action: t('signOut.anyway'),
      }));
    if (isSure) await client.session.signOut();
  });

  return (
    <Button
      label={t('signOut.label')}
      icon="log-out"
      look={look}
      onPress={signOut.run}
      isBusy={signOut.isBusy}
    />
  );
}
