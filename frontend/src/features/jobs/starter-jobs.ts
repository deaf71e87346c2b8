import type { ChoreIcon } from '@duckrow/domain/icons';
import type { JobTiming } from '@duckrow/domain/jobs/jobs';

export const STARTER_NAMES = ['bins', 'room', 'plants', 'laundry', 'floor'] as const;

export type StarterName = (typeof STARTER_NAMES)[number];

/** Common jobs, timed so that their warnings ring outside school hours. Their titles are translated by name. */
export const STARTER_JOBS: Record<StarterName, JobTiming & { icon: ChoreIcon }> = {
  bins: { icon: 'trash', weekday: 4, dueTime: '19:00', warnHours: 2 },
  room: { icon: 'bed', weekday: 6, dueTime: '12:00', warnHours: 3 },
  plants: { icon: 'leaf', weekday: 3, dueTime: '18:00', warnHours: 1 },
  laundry: { icon: 'shirt', weekday: 7, dueTime: '17:00', warnHours: 3 },
  floor: { icon: 'sparkles', weekday: 5, dueTime: '18:00', warnHours: 1 },
};
