import { newFamilySchema } from '@duckrow/domain/families';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/design/Card';
import { Screen } from '../../components/design/Screen';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { TextField } from '../../components/forms/TextField';
import { useEditor } from '../../components/forms/useEditor';
import { useClient } from '../../providers/client-context';
import { useFamily } from '../../providers/membership-context';

export function FamilyNameScreen(): ReactNode {
  const { t } = useTranslation();
  const { outbox } = useClient();
  const { id, name } = useFamily();
  const editor = useEditor({
    schema: newFamilySchema.pick({ name: true }),
    defaultValues: { name },
    onSave: (_details, changes) => outbox.add('editFamily', { id, changes }),
  });

  return (
    <Screen title={t('family.lead')} footer={<SubmitButton form={editor} label={t('common.save')} />}>
      <Card>
        <TextField
          control={editor.control}
          name="name"
          kind="name"
          label={t('settings.familyName')}
          onSubmit={editor.submit}
        />
      </Card>
    </Screen>
  );
}
