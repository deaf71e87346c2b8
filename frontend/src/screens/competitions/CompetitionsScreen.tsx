import type { ReactNode } from 'react';

export function CompetitionsScreen(): ReactNode {
  return null;
}
