import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Thumbnail } from '../../components/design/Photo';
import { useReviewQueue } from '../review/useReviewQueue';
import { LeadCard } from './LeadCard';

export function WaitingPhotosCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queue = useReviewQueue();
  const [oldest] = queue;
  if (!oldest) return null;

  return (
    <LeadCard
      tone="rose"
      lead={t('home.waitingForYou')}
      title={t('home.photoCount', { count: queue.length })}
      beside={queue.slice(0, 2).map(({ id, photoPath }) => (
        <Thumbnail key={id} path={photoPath} />
      ))}
      action={{
        icon: 'checkmark-done',
        label: t('review.title'),
        onPress: () => navigation.navigate('Review', { id: oldest.id }),
      }}
    />
  );
}
