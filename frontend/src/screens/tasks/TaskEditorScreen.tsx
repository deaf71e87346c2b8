import { idField, refusal } from '@duckrow/domain/fields';
import { isRewardLocked, taskDetailsSchema } from '@duckrow/domain/tasks';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Card } from '../../components/design/Card';
import { Screen } from '../../components/design/Screen';
import { NoChildrenYet } from '../../components/feedback/NoChildrenYet';
import { ChoreIconPicker } from '../../components/forms/ChoreIconPicker';
import { MemberField } from '../../components/forms/MemberField';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { TextField } from '../../components/forms/TextField';
import { useEditor } from '../../components/forms/useEditor';
import { isAtTaskLimit } from '../../features/tasks/active-tasks';
import { useChildren, useOnlyChildId, useRecord, useRecords } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/stack';
import { useClient } from '../../providers/client-context';

export function TaskEditorScreen({ route }: ScreenProps<'TaskEditor'>): ReactNode {
  const { id, childId, copyOf } = route.params ?? {};
  const { t } = useTranslation();
  const { outbox, services } = useClient();
  const children = useChildren();
  const onlyChildId = useOnlyChildId();
  const tasks = useRecords('tasks');
  const task = useRecord('tasks', id);
  const model = task ?? copyOf;
  const firstChildId = task?.childId ?? childId ?? onlyChildId;
  const isLocked = task !== undefined && isRewardLocked(task);

  const haveRoom = (childIds: string[]): boolean =>
    id !== undefined || !childIds.some((each) => isAtTaskLimit(tasks, each));

  const editor = useEditor({
    schema: taskDetailsSchema.extend({
      childIds: z.array(idField).min(1).refine(haveRoom, refusal('task-limit')),
    }),
    defaultValues: {
      title: model?.title ?? '',
      reward: model?.reward ?? '',
      icon: model?.icon,
      doneMeans: model?.doneMeans ?? '',
      childIds: firstChildId ? [firstChildId] : [],
    },
    onSave: async ({ childIds, ...details }, changes) => {
      if (id) return outbox.add('editTask', { id, changes });
      for (const each of childIds)
        await outbox.add('createTask', { ...details, id: services.system.newId(), childId: each });
    },
  });
  const { control, resetField } = editor;

  // A photo can arrive while the editor is open, and a changed reward would then have the whole edit refused.
  useEffect(() => {
    if (isLocked) resetField('reward');
  }, [isLocked, resetField]);

  return (
    <Screen
      title={t(id ? 'tasks.edit' : 'tasks.new')}
      footer={<SubmitButton form={editor} label={t('tasks.save')} />}
    >
      <Card>
        <TextField
          control={control}
          name="title"
          label={t('tasks.task')}
          placeholder={t('tasks.titleExample')}
          accessory={<ChoreIconPicker control={control} name="icon" />}
          onSubmit={() => editor.setFocus('reward')}
        />
        <TextField
          control={control}
          name="reward"
          label={t('tasks.reward')}
          placeholder={t('tasks.rewardExample')}
          isLocked={isLocked}
          hint={isLocked ? t('errors.reward-locked') : undefined}
        />
      </Card>
      {children.length === 0 && <NoChildrenYet />}
      {!id && children.length > 0 && (
        <Card>
          <MemberField control={control} name="childIds" members={children} label={t('tasks.forWhom')} />
        </Card>
      )}
      <Card>
        <TextField
          control={control}
          name="doneMeans"
          kind="note"
          label={t('proof.doneMeans')}
          placeholder={t('tasks.doneMeansExample')}
        />
      </Card>
    </Screen>
  );
}
