import { MAX_MEMBERS, profileSchema, type Member } from '@duckrow/domain/members';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/design/Card';
import { Screen } from '../../components/design/Screen';
import { Notice } from '../../components/feedback/Notice';
import { DuckColorField } from '../../components/forms/DuckColorField';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { TextField } from '../../components/forms/TextField';
import { useEditor } from '../../components/forms/useEditor';
import { useMembers } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/stack';
import { useClient } from '../../providers/client-context';
import { duckColors } from '../../theme/colors';

function firstFreeColor(members: Member[]): string {
  const taken = members.map((member) => member.avatarColor);
  return Object.values(duckColors).find((color) => !taken.includes(color)) ?? duckColors.yellow;
}

export function ChildEditorScreen({ navigation }: ScreenProps<'ChildEditor'>): ReactNode {
  const { t } = useTranslation();
  const { outbox, services } = useClient();
  const members = useMembers();
  const isFull = members.length >= MAX_MEMBERS;
  const editor = useEditor({
    schema: profileSchema.omit({ language: true }),
    defaultValues: { displayName: '', avatarColor: firstFreeColor(members) },
    onSave: (profile) => outbox.add('createChild', { ...profile, id: services.system.newId() }),
  });
  const { control } = editor;

  return (
    <Screen
      title={t('common.addChild')}
      footer={<SubmitButton form={editor} label={t('member.addChild')} isDisabled={isFull} />}
    >
      {isFull && <Notice icon="people" tone="amber" message={t('errors.member-limit')} />}
      <Card>
        <TextField
          control={control}
          name="displayName"
          kind="name"
          label={t('member.name')}
          hint={t('member.addHelp')}
        />
        <DuckColorField control={control} name="avatarColor" label={t('member.duck')} />
      </Card>
      <Notice
        icon="mail"
        message={t('member.orInvite')}
        action={{ label: t('member.showInvite'), onPress: () => navigation.navigate('ChildInvite') }}
      />
    </Screen>
  );
}
