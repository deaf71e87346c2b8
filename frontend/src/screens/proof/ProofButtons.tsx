import type { JobWeek } from '@duckrow/domain/jobs/jobs';
import { mayActFor } from '@duckrow/domain/members';
import type { Task } from '@duckrow/domain/tasks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/design/Button';
import { useRecord } from '../../hooks/useRecords';
import { useMe } from '../../providers/membership-context';
import { useProofCamera } from './useProofCamera';

/** The footer of an item that wants a photo. Nothing for a member who may not send one. */
export function ProofButtons({ item }: { item: Task | JobWeek }): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const child = useRecord('members', item.childId);
  const camera = useProofCamera(item);
  if (!child || !mayActFor(me, child)) return null;

  const label = child.id === me.id ? t('photo.take') : t('photo.takeFor', { name: child.displayName });
  return (
    <>
      <Button icon="camera" label={label} onPress={camera.takePhoto} isBusy={camera.isBusy} />
      <Button look="link" label={t('photo.fromGallery')} onPress={camera.pickFromGallery} />
    </>
  );
}
