import type { FamilyRecord } from './records';

export const periodErrors = {};

export type TermPeriod = FamilyRecord;
