import type { WriteKinds } from '../write-kind';

export interface CompetitionWrites {}

export const competitionWrites: WriteKinds<CompetitionWrites> = {};
