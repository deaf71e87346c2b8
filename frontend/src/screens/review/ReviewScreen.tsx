import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/design/Button';
import { Pill } from '../../components/design/Pill';
import { Screen } from '../../components/design/Screen';
import { EmptyState } from '../../components/feedback/EmptyState';
import { useRecord } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/stack';
import { LastVerdict } from './LastVerdict';
import { PhotoReview } from './PhotoReview';
import { UndoButton } from './UndoButton';
import { useReviewQueue } from './useReviewQueue';

/** Goes through the queue. Only this parent's own tap moves on, so the photo never changes under their thumb. */
export function ReviewScreen({ route, navigation }: ScreenProps<'Review'>): ReactNode {
  const { t } = useTranslation();
  const [currentId, setCurrentId] = useState<string | undefined>(route.params.id);
  const [decidedIds, setDecidedIds] = useState<string[]>([]);
  const current = useRecord('submissions', currentId);
  const last = useRecord('submissions', decidedIds.at(-1));
  const others = useReviewQueue().filter(({ id }) => id !== currentId && !decidedIds.includes(id));
  const nextId = others[0]?.id;

  function moveOnFrom(id: string): void {
    setDecidedIds([...decidedIds, id]);
    setCurrentId(nextId);
  }

  function returnToLast(): void {
    setDecidedIds(decidedIds.slice(0, -1));
    setCurrentId(last?.id);
  }

  const lastVerdict = last && <LastVerdict submission={last} onUndone={returnToLast} />;
  const onwardButton = nextId ? (
    <Button label={t('review.next')} onPress={() => setCurrentId(nextId)} />
  ) : (
    <Button label={t('common.done')} onPress={() => navigation.goBack()} />
  );

  if (!current) {
    return (
      <Screen title={t('review.title')} footer={onwardButton}>
        {lastVerdict}
        <EmptyState message={t(currentId ? 'common.gone' : 'review.allDone')} />
      </Screen>
    );
  }

  const place = decidedIds.length + 1;
  return (
    <PhotoReview
      key={current.id}
      submission={current}
      progress={
        current.status === 'pending' && (
          <Pill
            icon="images"
            tone="plain"
            label={t('common.placeOfTotal', { place, total: place + others.length })}
          />
        )
      }
      lastVerdict={lastVerdict}
      whenDecided={
        <>
          {onwardButton}
          <UndoButton submission={current} />
        </>
      }
      onDecided={() => moveOnFrom(current.id)}
    />
  );
}
