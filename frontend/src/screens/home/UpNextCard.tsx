import type { Deadline } from '@duckrow/domain/deadlines';
import type { JobWeek } from '@duckrow/domain/jobs/jobs';
import type { Task } from '@duckrow/domain/tasks';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { dotted } from '../../i18n/formats';
import { useFormats } from '../../providers/FormatsProvider';
import { useProofCamera } from '../proof/useProofCamera';
import { LeadCard } from './LeadCard';

function ProofUpNext({ item, lead }: { item: Task | JobWeek; lead: string }): ReactNode {
  const { t } = useTranslation();
  const camera = useProofCamera(item);
  return (
    <LeadCard
      tone="blue"
      lead={item.status === 'declined' ? t('status.child.declined') : lead}
      title={item.title}
      note={item.comment && t('common.quoted', { text: item.comment })}
      action={{ icon: 'camera', label: t('photo.take'), onPress: camera.takePhoto, isBusy: camera.isBusy }}
    />
  );
}

export function UpNextCard({ item }: { item: Task | JobWeek | Deadline }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const navigation = useNavigation();
  const lead = dotted(t('home.upNext'), 'dueAt' in item && formats.moment(item.dueAt));

  if ('status' in item) return <ProofUpNext item={item} lead={lead} />;
  return (
    <LeadCard
      tone="blue"
      lead={lead}
      title={item.title}
      note={item.subject}
      action={{
        icon: 'school',
        label: t('home.open'),
        onPress: () => navigation.navigate('Deadline', { id: item.id }),
      }}
    />
  );
}
