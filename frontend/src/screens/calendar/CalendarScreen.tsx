import type { PlainDate } from '@duckrow/domain/time/dates';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/design/IconButton';
import { ListScreen } from '../../components/design/ListScreen';
import { Segments } from '../../components/design/Segments';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ZoneNotice } from '../../components/feedback/ZoneNotice';
import { SceneHeader } from '../../components/scenes/SceneHeader';
import type { EntryKind } from '../../features/calendar/entry';
import { monthOf, toAgenda } from '../../features/calendar/month';
import { useToday } from '../../hooks/useTime';
import { useFormats } from '../../providers/FormatsProvider';
import { DaySection } from './DaySection';
import { KindFilter } from './KindFilter';
import { MonthGrid } from './MonthGrid';
import { MonthStepper } from './MonthStepper';
import { OlderJobsNotice } from './OlderJobsNotice';
import { useMonthDays } from './useMonthDays';

const VIEWS = ['month', 'agenda'] as const;

export function CalendarScreen(): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = useToday();
  const [view, setView] = useState<(typeof VIEWS)[number]>('month');
  const [kinds, setKinds] = useState<EntryKind[]>([]);
  // Null follows today, also past midnight.
  const [pickedDate, setPickedDate] = useState<PlainDate | null>(null);

  const date = pickedDate ?? today;
  const month = monthOf(date);
  const days = useMonthDays(month, kinds);
  const isFiltered = kinds.length > 0;
  const listedDays =
    view === 'month'
      ? days.filter((day) => day.date === date)
      : toAgenda(days, month === monthOf(today) ? today : month);

  const toToday = (
    <IconButton icon="today" label={t('calendar.goToToday')} onPress={() => setPickedDate(null)} />
  );
  const showAll = { label: t('calendar.showAll'), onPress: () => setKinds([]) };
  return (
    <ListScreen
      scene={
        <SceneHeader
          lead={formats.date(today, 'weekdayAndDay')}
          title={t('tabs.Calendar')}
          control={date !== today && toToday}
        />
      }
      above={
        <>
          <Segments
            options={VIEWS.map((value) => ({ value, label: t(`calendar.views.${value}`) }))}
            value={view}
            onChange={setView}
          />
          <KindFilter kinds={kinds} onChange={setKinds} />
          <MonthStepper
            month={month}
            onChange={(next) => setPickedDate(next === monthOf(today) ? null : next)}
          />
          {view === 'month' && <MonthGrid days={days} chosenDate={date} onChoose={setPickedDate} />}
          <OlderJobsNotice month={month} />
        </>
      }
      items={listedDays}
      keyOf={(day) => day.date}
      renderItem={(day) => <DaySection day={day} isFiltered={isFiltered} />}
      whenEmpty={
        isFiltered ? (
          <EmptyState message={t('calendar.emptyFiltered')} action={showAll} />
        ) : (
          <EmptyState message={t('calendar.emptyMonth')} />
        )
      }
      below={<ZoneNotice />}
    />
  );
}
