import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Card } from '../../components/design/Card';
import { Screen } from '../../components/design/Screen';
import { Text } from '../../components/design/Text';
import { useConfirm } from '../../components/feedback/DialogProvider';
import { Notice } from '../../components/feedback/Notice';
import { showSuccess } from '../../components/feedback/toasts';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { TextField } from '../../components/forms/TextField';
import { useCheckedForm } from '../../components/forms/useCheckedForm';
import { deleteMyData } from '../../features/family/delete-my-data';
import { isSameName } from '../../features/family/loose-text';
import { useMembers } from '../../hooks/useRecords';
import { useClient } from '../../providers/client-context';
import { useFamily, useMe } from '../../providers/membership-context';
import { MemberPortrait } from '../family/MemberPortrait';

export function DeleteMyDataScreen(): ReactNode {
  const { t } = useTranslation();
  const client = useClient();
  const confirm = useConfirm();
  const me = useMe();
  const { name } = useFamily();
  const parents = useMembers().filter((member) => member.role === 'parent');
  const isLastParent = me.role === 'parent' && parents.length === 1;
  const isConfirmation = (typed: string): boolean => !isLastParent || isSameName(typed, name);

  const form = useCheckedForm({
    schema: z.object({ familyName: z.string().refine(isConfirmation, t('myData.wrongName', { name })) }),
    defaultValues: { familyName: '' },
    onSubmit: async () => {
      const isSure =
        isLastParent ||
        (await confirm({
          icon: 'trash',
          tone: 'red',
          title: t('myData.confirmTitle'),
          message: t('common.deleteWarning'),
          action: t('myData.confirm'),
        }));
      if (!isSure) return;
      await deleteMyData(client, { withFamily: isLastParent });
      showSuccess(t('myData.deleted'));
    },
  });

  return (
    <Screen
      title={t('myData.delete')}
      footer={<SubmitButton form={form} label={t('myData.delete')} icon="trash" tone="red" />}
    >
      <MemberPortrait member={me} />
      <Card>
        <Text>{t(`myData.consequence.${isLastParent ? 'lastParent' : me.role}`)}</Text>
        <Notice icon="warning" tone="red" message={t('common.deleteWarning')} />
        {isLastParent && (
          <TextField
            control={form.control}
            name="familyName"
            kind="name"
            label={t('settings.familyName')}
            hint={t('myData.typeName', { name })}
          />
        )}
      </Card>
    </Screen>
  );
}
