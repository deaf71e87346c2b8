import type { FamilyRecord } from './records';

export type Countdown = FamilyRecord;
