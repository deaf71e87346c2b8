import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/design/Card';
import { Screen } from '../../components/design/Screen';
import { DeleteButton } from '../../components/forms/DeleteButton';
import { MemberField } from '../../components/forms/MemberField';
import { PickerField } from '../../components/forms/PickerField';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { SwitchField } from '../../components/forms/SwitchField';
import { TextField } from '../../components/forms/TextField';
import { WeekdayField } from '../../components/forms/WeekdayField';
import { useMembers, useRecord } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/stack';
import { KindFields } from './KindFields';
import { ScopeField } from './ScopeField';
import { useClipRecorder } from './useClipRecorder';
import { useReminderEditor } from './useReminderEditor';

export function ReminderEditorScreen({ route }: ScreenProps<'ReminderEditor'>): ReactNode {
  const id = route.params?.id;
  const { t } = useTranslation();
  const members = useMembers();
  const reminder = useRecord('reminders', id);
  const editor = useReminderEditor(id);
  const recorder = useClipRecorder((audioPath) =>
    editor.setValue('audioPath', audioPath, { shouldDirty: true, shouldValidate: true }),
  );
  const { control } = editor;

  return (
    <Screen
      title={t(id ? 'reminders.edit' : 'reminders.new')}
      control={
        reminder && (
          <DeleteButton
            route="/reminders"
            id={reminder.id}
            name={reminder.title}
            consequence={reminder.audioPath ? t('reminders.deleteClip') : undefined}
            onDeleted={editor.close}
          />
        )
      }
      footer={<SubmitButton form={editor} label={t('reminders.save')} isDisabled={recorder.isRecording} />}
    >
      <Card>
        <TextField
          control={control}
          name="title"
          label={t('reminders.reminder')}
          placeholder={t('reminders.titleExample')}
        />
        <KindFields control={control} recorder={recorder} savedAudioPath={reminder?.audioPath} />
      </Card>
      <Card>
        <MemberField
          control={control}
          name="targetMemberId"
          members={members}
          label={t('reminders.forWhom')}
        />
      </Card>
      <Card>
        <WeekdayField control={control} name="weekdays" label={t('reminders.weekdays')} />
        <PickerField control={control} name="time" mode="time" label={t('reminders.time')} />
        <ScopeField control={control} />
      </Card>
      <Card hasRows>
        <SwitchField control={control} name="active" label={t('reminders.on')} />
      </Card>
    </Screen>
  );
}
