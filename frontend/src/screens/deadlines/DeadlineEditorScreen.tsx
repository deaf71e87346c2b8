import { DEADLINE_TYPES } from '@duckrow/domain/deadlines';
import { useEffect, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/design/Card';
import { Screen } from '../../components/design/Screen';
import { NoChildrenYet } from '../../components/feedback/NoChildrenYet';
import { ChipField } from '../../components/forms/ChipField';
import { MemberField } from '../../components/forms/MemberField';
import { PickerField } from '../../components/forms/PickerField';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { TextField } from '../../components/forms/TextField';
import { useChildren, useOnlyChildId } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useTime';
import type { ScreenProps } from '../../navigation/stack';
import { useIsParent, useMe } from '../../providers/membership-context';
import { OffsetsField } from './OffsetsField';
import { useDeadlineEditor } from './useDeadlineEditor';

export function DeadlineEditorScreen({ route }: ScreenProps<'DeadlineEditor'>): ReactNode {
  const { id, childId } = route.params ?? {};
  const { t } = useTranslation();
  const me = useMe();
  const isParent = useIsParent();
  const today = useToday();
  const children = useChildren();
  const onlyChildId = useOnlyChildId();
  const editor = useDeadlineEditor(id, isParent ? (childId ?? onlyChildId) : me.id);
  const { control, trigger } = editor;
  const [type, dueDate] = useWatch({ control, name: ['type', 'dueDate'] });
  const types = DEADLINE_TYPES.map((value) => ({ value, label: t(`deadlines.type.${value}`) }));

  // Whether the time has passed depends on the date too.
  useEffect(() => void trigger('dueTime'), [trigger, dueDate]);

  return (
    <Screen
      title={t(id ? `deadlines.edit.${type}` : `deadlines.new.${type}`)}
      footer={<SubmitButton form={editor} label={t('common.save')} />}
    >
      {children.length === 0 && <NoChildrenYet />}
      <Card>
        <ChipField control={control} name="type" options={types} label={t('deadlines.whichType')} />
        <TextField
          control={control}
          name="subject"
          label={t('deadlines.subject')}
          placeholder={t('deadlines.subjectExample')}
          onSubmit={() => editor.setFocus('title')}
        />
        <TextField
          control={control}
          name="title"
          label={t('deadlines.titleLabel')}
          placeholder={t('deadlines.titleExample')}
        />
      </Card>
      {!id && isParent && children.length > 0 && (
        <Card>
          <MemberField control={control} name="childId" members={children} label={t('deadlines.forWhom')} />
        </Card>
      )}
      <Card>
        <PickerField
          control={control}
          name="dueDate"
          mode="date"
          minimum={id ? undefined : today}
          label={t('deadlines.dueDate')}
        />
        <PickerField control={control} name="dueTime" mode="time" label={t('deadlines.dueTime')} />
      </Card>
      <Card>
        <OffsetsField
          control={control}
          name="offsetsMin"
          label={t('deadlineAlerts.title')}
          hint={t('deadlineAlerts.hint')}
        />
      </Card>
    </Screen>
  );
}
