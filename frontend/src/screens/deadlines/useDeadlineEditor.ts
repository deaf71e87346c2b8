import { wasPastWhenMade } from '@duckrow/domain/deadlines';
import { refusal } from '@duckrow/domain/fields';
import { shiftDate } from '@duckrow/domain/time/dates';
import { instantAt, wallClockAt } from '@duckrow/domain/time/zones';
import { useEditor, type Editor } from '../../components/forms/useEditor';
import {
  deadlineFormSchema,
  toDeadlineEdit,
  type DeadlineDraft,
  type DeadlineForm,
} from '../../features/deadlines/deadline-form';
import { MINUTES_IN } from '../../features/deadlines/offsets';
import { useRecord } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useTime';
import { useClient } from '../../providers/client-context';
import { useFamily } from '../../providers/membership-context';

/** The form of the deadline `id`, or else of a new one for `childId`. */
export function useDeadlineEditor(
  id: string | undefined,
  childId: string | undefined,
): Editor<DeadlineDraft, DeadlineForm> {
  const { outbox, services } = useClient();
  const { clock, system } = services;
  const { timezone } = useFamily();
  const deadline = useRecord('deadlines', id);
  const inAWeek = { date: shiftDate(useToday(), 7), time: '09:00' };
  const due = deadline ? wallClockAt(deadline.dueAt, timezone) : inAWeek;

  const isStillToCome = ({ dueDate, dueTime }: DeadlineForm): boolean =>
    !wasPastWhenMade({ dueAt: instantAt(dueDate, dueTime, timezone) }, clock.now());

  return useEditor({
    schema: id
      ? deadlineFormSchema
      : deadlineFormSchema.refine(isStillToCome, refusal('due-in-past', 'dueTime')),
    defaultValues: {
      type: deadline?.type ?? 'assignment',
      childId: deadline?.childId ?? childId ?? '',
      subject: deadline?.subject ?? '',
      title: deadline?.title ?? '',
      dueDate: due.date,
      dueTime: due.time,
      offsetsMin: deadline?.offsetsMin ?? [MINUTES_IN.days],
    },
    onSave: ({ dueDate, dueTime, ...details }, changes) => {
      const dueAt = instantAt(dueDate, dueTime, timezone);
      if (id) return outbox.add('editDeadline', { id, changes: toDeadlineEdit(changes, dueAt) });
      return outbox.add('createDeadline', { ...details, id: system.newId(), dueAt, createdAt: clock.now() });
    },
  });
}
