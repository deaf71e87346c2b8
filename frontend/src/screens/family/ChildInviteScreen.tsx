import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/design/Screen';
import { InviteCodeCard } from './InviteCodeCard';

export function ChildInviteScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('invite.title')}>
      <InviteCodeCard />
    </Screen>
  );
}
