import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/design/Screen';
import { Notice } from '../../components/feedback/Notice';
import { OneTimeCodeCard } from './OneTimeCodeCard';

export function ParentInviteScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('invite.parent')}>
      <OneTimeCodeCard isInvite url="/families/parent-invites" help={t('invite.parentHelp')} />
      <Notice icon="shield-checkmark" tone="amber" message={t('invite.parentWarning')} />
    </Screen>
  );
}
