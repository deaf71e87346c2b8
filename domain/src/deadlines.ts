import type { FamilyRecord } from './records';

export const deadlineErrors = {};

export type Deadline = FamilyRecord;
