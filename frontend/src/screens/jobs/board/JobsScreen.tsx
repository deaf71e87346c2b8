import { weekAt } from '@duckrow/domain/jobs/mondays';
import type { PlainDate } from '@duckrow/domain/time/dates';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/design/Button';
import { ChildFilter } from '../../../components/design/ChildFilter';
import { IconButton } from '../../../components/design/IconButton';
import { ListScreen } from '../../../components/design/ListScreen';
import { Screen } from '../../../components/design/Screen';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { FailureNotice } from '../../../components/feedback/FailureNotice';
import { Spinner } from '../../../components/feedback/Spinner';
import { ZoneNotice } from '../../../components/feedback/ZoneNotice';
import { buildBoard } from '../../../features/jobs/board';
import { useChosenChild } from '../../../hooks/useChosenChild';
import { useChildren } from '../../../hooks/useRecords';
import { useNow } from '../../../hooks/useTime';
import type { ScreenProps } from '../../../navigation/stack';
import { useIsParent, useMe } from '../../../providers/membership-context';
import { useRota } from '../useRota';
import { useWeeksOf } from '../useWeeksOf';
import { DayGroup } from './DayGroup';
import { NoJobsYet } from './NoJobsYet';
import { OtherWeeks } from './OtherWeeks';
import { WeekPager } from './WeekPager';

export function JobsScreen({ route, navigation }: ScreenProps<'Jobs'>): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const isParent = useIsParent();
  const children = useChildren();
  const rota = useRota();
  const now = useNow();
  const [chosenId, setChosenId] = useChosenChild(route.params?.childId);
  const [chosenWeek, setChosenWeek] = useState<PlainDate | null>(null);

  const childId = isParent ? (chosenId ?? undefined) : me.id;
  const thisWeek = weekAt(now, rota.zone);
  const weekOf = chosenWeek ?? thisWeek;
  const { weeks, isLoading, error, retry } = useWeeksOf(rota, weekOf);
  const board = buildBoard(rota, weeks, { weekOf, childId: childId ?? null, now });

  const footer = isParent && children.length > 0 && (
    <Button icon="add" label={t('jobs.add')} onPress={() => navigation.navigate('JobEditor', { childId })} />
  );

  if (rota.jobs.length === 0 && rota.stored.size === 0) {
    return (
      <Screen title={t('jobs.title')} footer={footer}>
        <NoJobsYet childId={childId} />
      </Screen>
    );
  }

  return (
    <ListScreen
      title={t('jobs.title')}
      control={
        weekOf !== thisWeek && (
          <IconButton
            icon="today-outline"
            label={t('jobs.board.backToThisWeek')}
            onPress={() => setChosenWeek(null)}
          />
        )
      }
      above={
        <>
          {isParent && <ChildFilter childId={childId ?? null} onChange={setChosenId} />}
          <WeekPager weekOf={weekOf} board={board} onChange={setChosenWeek} />
          <FailureNotice error={error} onRetry={retry} />
          {isLoading && <Spinner />}
        </>
      }
      items={board.days}
      keyOf={(day) => day.date}
      renderItem={(day) => <DayGroup rota={rota} day={day} />}
      whenEmpty={!isLoading && !error && <EmptyState message={t('jobs.board.nothingDue')} />}
      below={
        <>
          <OtherWeeks board={board} />
          <ZoneNotice />
        </>
      }
      footer={footer}
    />
  );
}
