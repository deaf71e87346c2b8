import type { Member } from '@duckrow/domain/members';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/design/Button';
import { useConfirm } from '../../components/feedback/DialogProvider';
import { deleteRecord } from '../../features/delete-record';
import { useAction } from '../../hooks/useAction';
import { useClient } from '../../providers/client-context';

export function RemoveMemberButton({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const client = useClient();
  const confirm = useConfirm();

  const removal = useAction(async () => {
    const isSure = await confirm({
      icon: 'person-remove',
      tone: 'red',
      title: t('member.removeTitle', { name: member.displayName }),
      message: t(`member.removeMessage.${member.role}`),
      action: t('member.removeAction'),
    });
    if (!isSure) return;
    await deleteRecord(client, '/members', member.id);
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <Button
      label={t('member.remove')}
      icon="person-remove"
      tone="red"
      look="link"
      onPress={removal.run}
      isBusy={removal.isBusy}
    />
  );
}
