import { jobWeekId } from '@duckrow/domain/jobs/plan';
import { wasLate } from '@duckrow/domain/jobs/progress';
import type { Submission } from '@duckrow/domain/submissions';
import { useRecord } from '../../hooks/useRecords';

interface SubmissionItem {
  title: string;
  doneMeans: string | null | undefined;
  /** Of an achievement. */
  description: string | null | undefined;
  /** Of a task. */
  reward: string | undefined;
  /** Of a job's week whose first photo came after it. */
  missedDueAt: string | undefined;
}

/** What a reviewer needs to know of the task, job or achievement that a photo is for. */
export function useSubmissionItem({ itemId, weekOf }: Submission): SubmissionItem {
  const task = useRecord('tasks', itemId);
  const week = useRecord('jobWeeks', weekOf && jobWeekId(itemId, weekOf));
  const achievement = useRecord('achievements', itemId);
  return {
    title: (task ?? week ?? achievement)?.title ?? '',
    doneMeans: (task ?? week)?.doneMeans,
    description: achievement?.description,
    reward: task?.reward,
    missedDueAt: week && wasLate(week) ? week.dueAt : undefined,
  };
}
