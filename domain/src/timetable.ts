import type { FamilyRecord } from './records';

export type TimetableDay = FamilyRecord;
