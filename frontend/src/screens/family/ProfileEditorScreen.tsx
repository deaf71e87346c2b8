import { profileSchema, type Member } from '@duckrow/domain/members';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/design/Card';
import { Screen } from '../../components/design/Screen';
import { GoneScreen } from '../../components/feedback/GoneScreen';
import { DuckColorField } from '../../components/forms/DuckColorField';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { TextField } from '../../components/forms/TextField';
import { useEditor } from '../../components/forms/useEditor';
import { useRecord } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/stack';
import { useClient } from '../../providers/client-context';

function ProfileEditor({ member: { id, displayName, avatarColor } }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const { outbox } = useClient();
  const editor = useEditor({
    schema: profileSchema.omit({ language: true }),
    defaultValues: { displayName, avatarColor },
    onSave: (_profile, changes) => outbox.add('editMember', { id, changes }),
  });

  return (
    <Screen title={t('member.profile')} footer={<SubmitButton form={editor} label={t('common.save')} />}>
      <Card>
        <TextField control={editor.control} name="displayName" kind="name" label={t('member.name')} />
        <DuckColorField control={editor.control} name="avatarColor" label={t('member.duck')} />
      </Card>
    </Screen>
  );
}

export function ProfileEditorScreen({ route }: ScreenProps<'ProfileEditor'>): ReactNode {
  const { t } = useTranslation();
  const member = useRecord('members', route.params.id);
  return member ? <ProfileEditor member={member} /> : <GoneScreen title={t('member.profile')} />;
}
