import type { FamilyRecord } from '../records';
import type { Instant } from '../time/instants';

export const competitionErrors = {};

export interface Competition extends FamilyRecord {
  name: string;
  mode: 'mostPoints' | 'firstTo';
  endsAt: Instant | null;
  target: number | null;
  participantIds: string[];
  status: 'active' | 'finished';
  winnerIds: string[];
}

export interface PointEntry extends FamilyRecord {
  competitionId: string;
  memberId: string;
  points: number;
}
