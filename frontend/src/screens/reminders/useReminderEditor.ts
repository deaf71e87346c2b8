import { reminderDetailsSchema } from '@duckrow/domain/reminders';
import type { z } from 'zod';
import { useEditor, type Editor } from '../../components/forms/useEditor';
import { useMembers, useOnlyChildId, useRecord } from '../../hooks/useRecords';
import { useClient } from '../../providers/client-context';
import { useMe } from '../../providers/membership-context';

export type ReminderEditor = Editor<
  z.input<typeof reminderDetailsSchema>,
  z.output<typeof reminderDetailsSchema>
>;

export function useReminderEditor(id: string | undefined): ReminderEditor {
  const { outbox, services } = useClient();
  const me = useMe();
  const isAlone = useMembers().length === 1;
  const onlyChildId = useOnlyChildId();
  const reminder = useRecord('reminders', id);

  return useEditor({
    schema: reminderDetailsSchema,
    defaultValues: reminder ?? {
      title: '',
      kind: 'text',
      audioPath: null,
      targetMemberId: isAlone ? me.id : (onlyChildId ?? ''),
      time: '08:00',
      weekdays: [],
      scope: 'always',
      active: true,
    },
    onSave: (details, { audioPath: recorded, ...changes }) => {
      // A clip that was recorded before a switch back to text is not sent.
      const clip = details.kind === 'voice' && recorded ? { audioPath: recorded } : {};
      if (id) return outbox.add('editReminder', { id, changes: { ...changes, ...clip } });
      return outbox.add('createReminder', {
        ...details,
        audioPath: null,
        ...clip,
        id: services.system.newId(),
      });
    },
  });
}
