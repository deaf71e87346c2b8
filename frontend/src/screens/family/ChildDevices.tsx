import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/design/Card';
import { IconWell } from '../../components/design/IconWell';
import { Row } from '../../components/design/Row';
import { Section } from '../../components/design/Section';
import { useConfirm } from '../../components/feedback/DialogProvider';
import { Spinner } from '../../components/feedback/Spinner';
import { showSuccess } from '../../components/feedback/toasts';
import { useAction } from '../../hooks/useAction';
import { useClient } from '../../providers/client-context';

/** How a parent lets a child's phone in, and shuts it out. */
export function ChildDevices({ childId }: { childId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { api } = useClient();
  const confirm = useConfirm();

  const signOut = useAction(async () => {
    const isSure = await confirm({
      icon: 'log-out',
      title: t('member.signOutTitle'),
      message: t('member.signOutMessage'),
      action: t('signOut.label'),
    });
    if (!isSure) return;
    await api({ method: 'POST', url: `/members/${childId}/sign-out` });
    showSuccess(t('member.signedOut'));
  });

  return (
    <Section title={t('member.devices')}>
      <Card hasRows>
        <Row
          title={t('member.signInCode')}
          detail={t('member.signInCodeDetail')}
          leading={<IconWell icon="key" tone="green" />}
          onPress={() => navigation.navigate('ChildSignInCode', { id: childId })}
        />
        <Row
          title={t('member.signOutDevices')}
          detail={t('member.signOutDevicesDetail')}
          leading={<IconWell icon="log-out" tone="amber" />}
          trailing={signOut.isBusy && <Spinner size="small" />}
          onPress={signOut.run}
        />
      </Card>
    </Section>
  );
}
