import { newBookSchema } from '@duckrow/domain/books';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { Card } from '../../components/design/Card';
import { Screen } from '../../components/design/Screen';
import { PickerField } from '../../components/forms/PickerField';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { TextField } from '../../components/forms/TextField';
import { useEditor } from '../../components/forms/useEditor';
import { useRecord } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useTime';
import type { ScreenProps } from '../../navigation/stack';
import { useClient } from '../../providers/client-context';
import { OwnerField } from './OwnerField';
import { PhotoField } from './PhotoField';
import { useDefaultOwnerId } from './useRecordOwners';

const bookFormSchema = newBookSchema.omit({ id: true });

export type BookDraft = z.input<typeof bookFormSchema>;

export function BookEditorScreen({ route }: ScreenProps<'BookEditor'>): ReactNode {
  const { id, childId, draft, photoPath } = route.params ?? {};
  const { t } = useTranslation();
  const { outbox, services } = useClient();
  const today = useToday();
  const defaultOwnerId = useDefaultOwnerId();
  const book = useRecord('books', id);

  const editor = useEditor({
    schema: bookFormSchema,
    defaultValues: {
      childId: book?.childId ?? childId ?? defaultOwnerId,
      coverPath: book?.coverPath ?? '',
      title: book?.title ?? '',
      author: book?.author ?? '',
      finishedOn: book?.finishedOn ?? today,
    },
    onSave: (values, changes) =>
      id
        ? outbox.add('editBook', { id, changes })
        : outbox.add('createBook', { ...values, id: services.system.newId() }),
  });
  const { control, reset } = editor;

  // The defaults stay, so that a recovered draft counts as unsaved changes.
  useEffect(() => {
    if (draft) reset({ ...draft, coverPath: photoPath }, { keepDefaultValues: true });
  }, [reset, draft, photoPath]);

  return (
    <Screen
      title={t(id ? 'books.edit' : 'books.new')}
      footer={<SubmitButton form={editor} label={t('books.save')} />}
    >
      {!id && <OwnerField control={control} name="childId" />}
      <Card>
        <PhotoField
          control={control}
          name="coverPath"
          label={t('books.cover')}
          resume={() => ({ screen: 'BookEditor', params: { id, draft: editor.getValues() } })}
        />
      </Card>
      <Card>
        <TextField
          control={control}
          name="title"
          label={t('records.titleLabel')}
          placeholder={t('books.titleExample')}
          onSubmit={() => editor.setFocus('author')}
        />
        <TextField control={control} name="author" kind="name" label={t('books.author')} />
        <PickerField
          control={control}
          name="finishedOn"
          mode="date"
          maximum={today}
          label={t('books.finishedOn')}
        />
      </Card>
    </Screen>
  );
}
