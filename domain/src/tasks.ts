import { z } from 'zod';
import { idField, noteField, requiredText, titleField } from './fields';
import { choreIconField, DEFAULT_CHORE_ICON, type ChoreIcon } from './icons';
import type { FamilyRecord, Origin } from './records';
import { NO_PROOF, type ProofState } from './submissions';
import type { Instant } from './time/instants';

export const MAX_ACTIVE_TASKS = 6;
const MAX_REWARD_LENGTH = 60;

export const taskErrors = {
  'task-limit': `A child can have at most ${MAX_ACTIVE_TASKS} tasks at a time.`,
  'reward-locked': 'The reward cannot change once a photo has been sent.',
  'reward-not-earned': 'The reward can be given once the task is approved.',
  'reward-given': 'The reward has been given already.',
};

export interface Task extends FamilyRecord, ProofState {
  childId: string;
  title: string;
  reward: string;
  icon: ChoreIcon;
  doneMeans: string | null;
  approvedAt: Instant | null;
  rewardGivenAt: Instant | null;
  createdAt: Instant;
  updatedAt: Instant;
}

export const taskDetailsSchema = z.object({
  title: titleField,
  reward: requiredText(MAX_REWARD_LENGTH),
  icon: choreIconField.optional(),
  doneMeans: noteField.optional(),
});

export const newTaskSchema = taskDetailsSchema.extend({ id: idField, childId: idField });
export const taskEditSchema = taskDetailsSchema.extend({ rewardGiven: z.boolean() }).partial();

export type TaskDetails = z.output<typeof taskDetailsSchema>;
export type NewTask = z.output<typeof newTaskSchema>;
export type TaskEdit = z.output<typeof taskEditSchema>;

export function buildTask(input: NewTask, origin: Origin): Task {
  return {
    ...input,
    ...NO_PROOF,
    familyId: origin.family.id,
    icon: input.icon ?? DEFAULT_CHORE_ICON,
    doneMeans: input.doneMeans ?? null,
    approvedAt: null,
    rewardGivenAt: null,
    createdAt: origin.now,
    updatedAt: origin.now,
  };
}

export function applyTaskEdit(task: Task, { rewardGiven, ...details }: TaskEdit, now: Instant): Task {
  const edited = { ...task, ...details, updatedAt: now };
  if (rewardGiven === undefined) return edited;
  return { ...edited, rewardGivenAt: rewardGiven ? (task.rewardGivenAt ?? now) : null };
}

/** An active task counts towards the limit. */
export function isActiveTask(task: Task): boolean {
  return task.status !== 'approved';
}

export function isRewardOwed(task: Task): boolean {
  return task.status === 'approved' && task.rewardGivenAt === null;
}

export function isRewardLocked(task: Task): boolean {
  return task.status !== 'open';
}
