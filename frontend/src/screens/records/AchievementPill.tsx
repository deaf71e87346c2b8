import type { Achievement } from '@duckrow/domain/achievements';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../components/design/Pill';
import { WaitingPill } from '../../components/feedback/WaitingPill';
import { keptFileName } from '../../features/media/kept-path';
import { useIsWaiting } from '../../hooks/useRecords';
import { ProofStatusPill } from '../proof/ProofStatusPill';

export function AchievementPill({ achievement }: { achievement: Achievement }): ReactNode {
  const { id, status, photoPath } = achievement;
  const { t } = useTranslation();
  const isWaiting = useIsWaiting(id);
  if (isWaiting) return <WaitingPill hasFile={keptFileName(photoPath) !== null} />;
  if (status === 'pending') return <Pill icon="time" tone="blue" label={t('achievements.pending')} />;
  return <ProofStatusPill status={status} photoPath={photoPath} />;
}
