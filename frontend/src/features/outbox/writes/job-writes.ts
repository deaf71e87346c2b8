import type { WriteKinds } from '../write-kind';

export interface JobWrites {}

export const jobWrites: WriteKinds<JobWrites> = {};

export function showJobProof(_draft: unknown, _submission: unknown, _origin: unknown): void {}
