import type { ChoreIcon } from '@duckrow/domain/icons';
import type { ReactNode } from 'react';
import type { Tone } from '../../theme/colors';
import { IconWell } from './IconWell';

const TONES: Record<ChoreIcon, Tone> = {
  star: 'gold',
  bed: 'purple',
  paw: 'amber',
  leaf: 'green',
  trash: 'blue',
  restaurant: 'rose',
  shirt: 'purple',
  book: 'green',
  'musical-notes': 'rose',
  football: 'green',
  car: 'blue',
  fish: 'amber',
  water: 'blue',
  brush: 'purple',
  cart: 'amber',
  sparkles: 'gold',
};

/** The picture of a task or job. */
export function ChoreWell({ icon }: { icon: ChoreIcon }): ReactNode {
  return <IconWell icon={icon} tone={TONES[icon]} />;
}
