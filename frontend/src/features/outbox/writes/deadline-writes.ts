import type { WriteKinds } from '../write-kind';

export interface DeadlineWrites {}

export const deadlineWrites: WriteKinds<DeadlineWrites> = {};
