import { applyTaskEdit, buildTask, type NewTask, type TaskEdit } from '@duckrow/domain/tasks';
import { findRecord } from '../../../store/records';
import type { Edit, WriteKinds } from '../write-kind';

export interface TaskWrites {
  createTask: NewTask;
  editTask: Edit<TaskEdit>;
}

export const taskWrites: WriteKinds<TaskWrites> = {
  createTask: {
    label: 'tasks.unsentCreate',
    creates: 'tasks',
    request: (task) => ({ method: 'POST', url: '/tasks', data: task }),
    show: (draft, task, origin) => draft.put('tasks', buildTask(task, origin)),
    words: (task) => [task.title, task.reward, task.doneMeans],
  },
  editTask: {
    label: 'tasks.unsentEdit',
    request: ({ id, changes }) => ({ method: 'PATCH', url: `/tasks/${id}`, data: changes }),
    show: (draft, { id, changes }, { now }) =>
      draft.change('tasks', id, (task) => applyTaskEdit(task, changes, now)),
    words: ({ id, changes }, records) => [
      changes.title ?? findRecord(records, 'tasks', id)?.title,
      changes.reward,
      changes.doneMeans,
    ],
  },
};
