import type { Rota } from '@duckrow/domain/jobs/rota';
import { mondayOf, weekdayOf } from '@duckrow/domain/time/dates';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { BoardDay } from '../../../features/jobs/board';
import { useToday } from '../../../hooks/useTime';
import { useFormats } from '../../../providers/FormatsProvider';
import { JobWeekRow } from '../JobWeekRow';
import { BoardGroup } from './BoardGroup';
import { JobGlance } from './JobGlance';

export function DayGroup({ rota, day }: { rota: Rota; day: BoardDay }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = useToday();
  const isToday = day.date === today;
  const isThisWeek = mondayOf(day.date) === mondayOf(today);

  return (
    <BoardGroup heading={isToday ? t('time.today') : formats.weekday(weekdayOf(day.date))} isToday={isToday}>
      {day.weeks.map((week) => {
        const job = rota.jobs.find(({ id }) => id === week.jobId);
        return (
          <View key={week.id}>
            <JobWeekRow week={week} isUnderItsDay />
            {job && isThisWeek && <JobGlance rota={rota} job={job} />}
          </View>
        );
      })}
    </BoardGroup>
  );
}
