import { sortBy } from '@duckrow/domain/lists';
import { isActiveTask, MAX_ACTIVE_TASKS, type Task } from '@duckrow/domain/tasks';

export function activeTasksOf(tasks: Task[], childId: string): Task[] {
  return sortBy(
    tasks.filter((task) => task.childId === childId && isActiveTask(task)),
    (task) => task.createdAt + task.title,
  );
}

export function isAtTaskLimit(tasks: Task[], childId: string): boolean {
  return activeTasksOf(tasks, childId).length >= MAX_ACTIVE_TASKS;
}
