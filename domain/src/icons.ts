import { z } from 'zod';

/** The pictures that a task or job can carry, by their Ionicons names. */
export const CHORE_ICONS = [
  'star',
  'bed',
  'paw',
  'leaf',
  'trash',
  'restaurant',
  'shirt',
  'book',
  'musical-notes',
  'football',
  'car',
  'fish',
  'water',
  'brush',
  'cart',
  'sparkles',
] as const;

export type ChoreIcon = (typeof CHORE_ICONS)[number];

export const DEFAULT_CHORE_ICON: ChoreIcon = 'star';

export const choreIconField = z.enum(CHORE_ICONS);
