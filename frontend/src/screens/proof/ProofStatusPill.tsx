import type { ProofState } from '@duckrow/domain/submissions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../components/design/Pill';
import { WaitingPill } from '../../components/feedback/WaitingPill';
import { keptFileName } from '../../features/media/kept-path';
import { useMe } from '../../providers/membership-context';

export const STATUS_LOOKS = {
  open: { icon: 'ellipse-outline', tone: 'plain' },
  submitted: { icon: 'time', tone: 'blue' },
  approved: { icon: 'checkmark', tone: 'green' },
  declined: { icon: 'refresh', tone: 'amber' },
} as const;

/** Where a photo has got to, in the reader's words: a child sees "Try again" where a parent sees "Declined". */
export function ProofStatusPill({ status, photoPath }: Pick<ProofState, 'status' | 'photoPath'>): ReactNode {
  const { t } = useTranslation();
  const { role } = useMe();
  if (photoPath && keptFileName(photoPath)) return <WaitingPill hasFile />;
  return <Pill {...STATUS_LOOKS[status]} label={t(`status.${role}.${status}`)} />;
}
