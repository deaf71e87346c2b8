import { DEFAULT_BAG_TIME } from '@duckrow/domain/timetable';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/design/Button';
import { Card } from '../../components/design/Card';
import { IconButton } from '../../components/design/IconButton';
import { Row } from '../../components/design/Row';
import { Screen } from '../../components/design/Screen';
import { GoneScreen } from '../../components/feedback/GoneScreen';
import { Notice } from '../../components/feedback/Notice';
import { PickerField } from '../../components/forms/PickerField';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { TextField } from '../../components/forms/TextField';
import { useEditor } from '../../components/forms/useEditor';
import { bagFormSchema, withTypedItem } from '../../features/timetable/bag-form';
import { useRecord } from '../../hooks/useRecords';
import { dotted } from '../../i18n/formats';
import type { ScreenProps } from '../../navigation/stack';
import { useFormats } from '../../providers/FormatsProvider';
import { useClient } from '../../providers/client-context';
import { useBagTimeLabel } from './useBagTimeLabel';

export function TimetableEditorScreen({ route }: ScreenProps<'TimetableEditor'>): ReactNode {
  const { id, childId, weekday } = route.params;
  const { t } = useTranslation();
  const formats = useFormats();
  const { outbox, services } = useClient();
  const child = useRecord('members', childId);
  const day = useRecord('timetableDays', id);

  const editor = useEditor({
    schema: bagFormSchema,
    defaultValues: { items: day?.items ?? [], remindAt: day?.remindAt ?? DEFAULT_BAG_TIME, typedItem: '' },
    onSave: (bag, { typedItem, ...changes }) => {
      const items = withTypedItem(bag);
      if (id)
        return outbox.add('editTimetableDay', { id, changes: typedItem ? { ...changes, items } : changes });
      return outbox.add('createTimetableDay', {
        id: services.system.newId(),
        childId,
        weekday,
        items,
        remindAt: bag.remindAt,
      });
    },
  });
  const { control } = editor;
  const [items, typedItem, remindAt] = useWatch({ control, name: ['items', 'typedItem', 'remindAt'] });
  const timeLabel = useBagTimeLabel(remindAt);
  if (!child) return <GoneScreen title={t('timetable.title')} />;

  function setItems(changed: string[]): void {
    editor.setValue('items', changed, { shouldDirty: true });
    editor.clearErrors('typedItem');
  }

  async function addTypedItem(): Promise<void> {
    if (!(await editor.trigger('typedItem'))) return;
    setItems(withTypedItem(editor.getValues()));
    editor.setValue('typedItem', '', { shouldDirty: true });
    editor.setFocus('typedItem');
  }

  return (
    <Screen
      title={dotted(formats.weekday(weekday), child.displayName)}
      footer={<SubmitButton form={editor} label={t('timetable.save')} />}
    >
      <Card>
        <TextField
          control={control}
          name="typedItem"
          label={t('timetable.toPack')}
          placeholder={t('timetable.itemExample')}
          hint={items.length === 0 ? t('timetable.noReminder') : undefined}
          onSubmit={() => void addTypedItem()}
        />
        <Button
          look="soft"
          icon="add"
          label={t('timetable.addItem')}
          isDisabled={typedItem.trim() === ''}
          onPress={() => void addTypedItem()}
        />
      </Card>
      {items.length > 0 && (
        <Card hasRows>
          {items.map((item, index) => (
            <Row
              key={index}
              title={item}
              control={
                <IconButton
                  icon="close"
                  label={t('timetable.removeItem', { item })}
                  onPress={() => setItems(items.filter((each) => each !== item))}
                />
              }
            />
          ))}
        </Card>
      )}
      <Card>
        <PickerField control={control} name="remindAt" mode="time" label={t('timetable.time')} />
        <Notice icon="notifications" message={timeLabel} />
      </Card>
    </Screen>
  );
}
