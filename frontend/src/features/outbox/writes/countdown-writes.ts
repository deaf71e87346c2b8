import type { WriteKinds } from '../write-kind';

export interface CountdownWrites {}

export const countdownWrites: WriteKinds<CountdownWrites> = {};
