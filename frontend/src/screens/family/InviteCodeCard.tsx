import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../components/feedback/DialogProvider';
import { useAction } from '../../hooks/useAction';
import { useNow } from '../../hooks/useTime';
import { useClient } from '../../providers/client-context';
import { useFamily } from '../../providers/membership-context';
import { CodeCard } from './CodeCard';

/** The code that joins a child to the family. Only parents have it. */
export function InviteCodeCard(): ReactNode {
  const { t } = useTranslation();
  const client = useClient();
  const confirm = useConfirm();
  const { inviteCode, inviteExpiresAt } = useFamily();
  const now = useNow();

  const renewal = useAction(async () => {
    const isSure =
      inviteExpiresAt <= now ||
      (await confirm({
        icon: 'refresh',
        title: t('invite.renewTitle'),
        message: t('invite.renewMessage'),
        action: t('invite.renew'),
      }));
    if (isSure) await client.writeNow({ method: 'POST', url: '/families/invite-code' });
  });

  if (!inviteCode) return null;
  return (
    <CodeCard
      isInvite
      code={inviteCode}
      expiresAt={inviteExpiresAt}
      help={t('invite.help')}
      renewal={renewal}
    />
  );
}
