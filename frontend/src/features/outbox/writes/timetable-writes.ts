import type { WriteKinds } from '../write-kind';

export interface TimetableWrites {}

export const timetableWrites: WriteKinds<TimetableWrites> = {};
