import type { JobWeek } from '@duckrow/domain/jobs/jobs';
import type { Task } from '@duckrow/domain/tasks';
import type { PlainDate } from '@duckrow/domain/time/dates';
import { useNavigation } from '@react-navigation/native';
import { usePhotoPicker, type PhotoPicker } from '../../hooks/usePhotoPicker';

/** The task, or the week of a job, that a photo is being taken for. */
export interface ProofTarget {
  subject: { kind: 'task'; itemId: string } | { kind: 'job'; itemId: string; weekOf: PlainDate };
  childId: string;
  title: string;
  doneMeans: string | null;
}

function proofTargetOf(item: Task | JobWeek): ProofTarget {
  const { childId, title, doneMeans } = item;
  if ('jobId' in item)
    return { subject: { kind: 'job', itemId: item.jobId, weekOf: item.weekOf }, childId, title, doneMeans };
  return { subject: { kind: 'task', itemId: item.id }, childId, title, doneMeans };
}

/** Gets a photo and opens it for a last look before it is sent. */
export function useProofCamera(item: Task | JobWeek): PhotoPicker {
  const navigation = useNavigation();
  const target = proofTargetOf(item);
  return usePhotoPicker(
    () => ({ screen: 'SendProof', params: { target } }),
    (photoPath) => navigation.navigate('SendProof', { target, photoPath }),
  );
}
