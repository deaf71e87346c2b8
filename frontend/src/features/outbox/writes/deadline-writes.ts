import {
  applyDeadlineEdit,
  buildDeadline,
  type DeadlineEdit,
  type NewDeadline,
} from '@duckrow/domain/deadlines';
import { findRecord } from '../../../store/records';
import type { Edit, WriteKinds } from '../write-kind';

export interface DeadlineWrites {
  createDeadline: NewDeadline;
  editDeadline: Edit<DeadlineEdit>;
}

export const deadlineWrites: WriteKinds<DeadlineWrites> = {
  createDeadline: {
    label: 'deadlines.unsentCreate',
    creates: 'deadlines',
    request: (deadline) => ({ method: 'POST', url: '/deadlines', data: deadline }),
    show: (draft, deadline, origin) => draft.put('deadlines', buildDeadline(deadline, origin)),
    words: (deadline) => [deadline.title, deadline.subject],
  },
  editDeadline: {
    label: 'deadlines.unsentEdit',
    request: ({ id, changes }) => ({ method: 'PATCH', url: `/deadlines/${id}`, data: changes }),
    show: (draft, { id, changes }) =>
      draft.change('deadlines', id, (deadline) => applyDeadlineEdit(deadline, changes)),
    words: ({ id, changes }, records) => [
      changes.title ?? findRecord(records, 'deadlines', id)?.title,
      changes.subject,
    ],
  },
};
