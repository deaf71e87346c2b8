import type { WriteKinds } from '../write-kind';

export interface PeriodWrites {}

export const periodWrites: WriteKinds<PeriodWrites> = {};
