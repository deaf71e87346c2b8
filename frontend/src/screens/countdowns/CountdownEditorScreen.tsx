import { countdownDetailsSchema } from '@duckrow/domain/countdowns';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/design/Card';
import { Screen } from '../../components/design/Screen';
import { DeleteButton } from '../../components/forms/DeleteButton';
import { PickerField } from '../../components/forms/PickerField';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { SwitchField } from '../../components/forms/SwitchField';
import { TextField } from '../../components/forms/TextField';
import { useEditor } from '../../components/forms/useEditor';
import { useRecord } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/stack';
import { useClient } from '../../providers/client-context';
import { usePhoneToday } from './usePhoneToday';

export function CountdownEditorScreen({ route }: ScreenProps<'CountdownEditor'>): ReactNode {
  const id = route.params?.id;
  const { t } = useTranslation();
  const { outbox, services } = useClient();
  const today = usePhoneToday();
  const countdown = useRecord('countdowns', id);

  const editor = useEditor({
    schema: countdownDetailsSchema,
    defaultValues: countdown ?? { title: '', date: today, yearly: false },
    onSave: (details, changes) =>
      id
        ? outbox.add('editCountdown', { id, changes })
        : outbox.add('createCountdown', { ...details, id: services.system.newId() }),
  });
  const { control } = editor;

  return (
    <Screen
      title={t(id ? 'countdowns.edit' : 'countdowns.new')}
      control={
        countdown && (
          <DeleteButton
            route="/countdowns"
            id={countdown.id}
            name={countdown.title}
            onDeleted={editor.close}
          />
        )
      }
      footer={<SubmitButton form={editor} label={t('countdowns.save')} />}
    >
      <Card>
        <TextField
          control={control}
          name="title"
          label={t('countdowns.event')}
          placeholder={t('countdowns.eventExample')}
        />
        <PickerField control={control} name="date" mode="date" label={t('countdowns.date')} />
      </Card>
      <Card hasRows>
        <SwitchField control={control} name="yearly" label={t('countdowns.repeat')} />
      </Card>
    </Screen>
  );
}
