import { newAchievementSchema } from '@duckrow/domain/achievements';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { Card } from '../../components/design/Card';
import { Screen } from '../../components/design/Screen';
import { Notice } from '../../components/feedback/Notice';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { TextField } from '../../components/forms/TextField';
import { useEditor } from '../../components/forms/useEditor';
import { useRecord } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/stack';
import { useClient } from '../../providers/client-context';
import { OwnerField } from './OwnerField';
import { PhotoField } from './PhotoField';
import { useDefaultOwnerId } from './useRecordOwners';

const achievementFormSchema = newAchievementSchema.omit({ id: true, takenAt: true });

export type AchievementDraft = z.input<typeof achievementFormSchema>;

export function AchievementEditorScreen({ route }: ScreenProps<'AchievementEditor'>): ReactNode {
  const { id, childId, draft, photoPath } = route.params ?? {};
  const { t } = useTranslation();
  const { outbox, services } = useClient();
  const defaultOwnerId = useDefaultOwnerId();
  const achievement = useRecord('achievements', id);

  const editor = useEditor({
    schema: achievementFormSchema,
    defaultValues: {
      childId: achievement?.childId ?? childId ?? defaultOwnerId,
      photoPath: achievement?.photoPath ?? '',
      title: achievement?.title ?? '',
      description: achievement?.description ?? '',
    },
    onSave: (values, changes) => {
      const takenAt = services.clock.now();
      if (!id) return outbox.add('createAchievement', { ...values, id: services.system.newId(), takenAt });
      return outbox.add('editAchievement', {
        id,
        changes: changes.photoPath ? { ...changes, takenAt } : changes,
      });
    },
  });
  const { control, reset } = editor;

  // The defaults stay, so that a recovered draft counts as unsaved changes.
  useEffect(() => {
    if (draft) reset({ ...draft, photoPath }, { keepDefaultValues: true });
  }, [reset, draft, photoPath]);

  return (
    <Screen
      title={t(id ? 'achievements.edit' : 'achievements.new')}
      footer={
        // An edit that changes nothing would not reach the approval queue.
        <SubmitButton
          form={editor}
          label={t('achievements.send')}
          isDisabled={id !== undefined && !editor.formState.isDirty}
        />
      }
    >
      <Notice message={t(id ? 'achievements.editNeedsApproval' : 'achievements.needsApproval')} />
      {!id && <OwnerField control={control} name="childId" />}
      <Card>
        <PhotoField
          control={control}
          name="photoPath"
          label={t('achievements.photo')}
          resume={() => ({ screen: 'AchievementEditor', params: { id, draft: editor.getValues() } })}
        />
      </Card>
      <Card>
        <TextField
          control={control}
          name="title"
          label={t('records.titleLabel')}
          placeholder={t('achievements.titleExample')}
          onSubmit={() => editor.setFocus('description')}
        />
        <TextField control={control} name="description" kind="note" label={t('achievements.description')} />
      </Card>
    </Screen>
  );
}
