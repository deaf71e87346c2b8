import { deadlineDetailsSchema, type DeadlineEdit } from '@duckrow/domain/deadlines';
import { dateField, idField, timeField } from '@duckrow/domain/fields';
import type { Instant } from '@duckrow/domain/time/instants';
import type { z } from 'zod';

/** The form asks for a date and a time on the family's clocks, where a deadline keeps one instant. */
export const deadlineFormSchema = deadlineDetailsSchema
  .omit({ dueAt: true })
  .extend({ childId: idField, dueDate: dateField, dueTime: timeField });

export type DeadlineDraft = z.input<typeof deadlineFormSchema>;
export type DeadlineForm = z.output<typeof deadlineFormSchema>;

export function toDeadlineEdit(
  { dueDate, dueTime, ...changes }: Partial<DeadlineForm>,
  dueAt: Instant,
): DeadlineEdit {
  return dueDate || dueTime ? { ...changes, dueAt } : changes;
}
