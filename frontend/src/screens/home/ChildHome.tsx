import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/feedback/EmptyState';
import { chooseUpNext } from '../../features/home/up-next';
import { useNow } from '../../hooks/useTime';
import { useMe } from '../../providers/membership-context';
import { ApprovalCheer } from './ApprovalCheer';
import { TodaySections } from './TodaySections';
import { UpNextCard } from './UpNextCard';
import { useTodayOf } from './useTodayOf';

export function ChildHome(): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const today = useTodayOf([me]);
  const upNext = chooseUpNext(today, useNow());
  return (
    <>
      {upNext && <UpNextCard item={upNext} />}
      <ApprovalCheer />
      {!upNext && <EmptyState message={t('home.allInARow')} />}
      <TodaySections today={today} childId={me.id} />
    </>
  );
}
