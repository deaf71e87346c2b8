import type { DeadlineType } from '@duckrow/domain/deadlines';
import type { ReactNode } from 'react';
import { IconWell } from '../../components/design/IconWell';

const LOOKS = {
  assignment: { icon: 'document-text', tone: 'purple' },
  test: { icon: 'school', tone: 'amber' },
} as const;

export function DeadlineWell({ type }: { type: DeadlineType }): ReactNode {
  return <IconWell {...LOOKS[type]} />;
}
