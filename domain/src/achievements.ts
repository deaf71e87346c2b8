import type { FamilyRecord } from './records';

export type Achievement = FamilyRecord;
