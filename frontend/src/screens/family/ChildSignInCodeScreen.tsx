import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/design/Screen';
import { GoneScreen } from '../../components/feedback/GoneScreen';
import { Notice } from '../../components/feedback/Notice';
import { useAppState } from '../../hooks/useAppState';
import { useRecord } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/stack';
import { findRecord } from '../../store/records';
import { MemberPortrait } from './MemberPortrait';
import { OneTimeCodeCard } from './OneTimeCodeCard';

export function ChildSignInCodeScreen({ route }: ScreenProps<'ChildSignInCode'>): ReactNode {
  const { id } = route.params;
  const { t } = useTranslation();
  const child = useRecord('members', id);
  const isOnServer = useAppState((state) => findRecord(state.confirmed, 'members', id) !== undefined);

  if (!child) return <GoneScreen title={t('member.signInCode')} />;
  return (
    <Screen title={t('member.signInCode')}>
      <MemberPortrait member={child} />
      {isOnServer ? (
        <OneTimeCodeCard url={`/members/${id}/sign-in-code`} help={t('member.signInCodeHelp')} />
      ) : (
        <Notice icon="cloud-upload" message={t('member.codeWhenSent')} />
      )}
    </Screen>
  );
}
