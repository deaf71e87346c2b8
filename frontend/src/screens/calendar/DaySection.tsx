import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/design/Card';
import { Text } from '../../components/design/Text';
import { idOfEntry } from '../../features/calendar/entry';
import type { CalendarDay } from '../../features/calendar/month';
import { useToday } from '../../hooks/useTime';
import { dotted } from '../../i18n/formats';
import { useFormats } from '../../providers/FormatsProvider';
import { colors, tones } from '../../theme/colors';
import { EntryRow } from './EntryRow';

interface Props {
  day: CalendarDay;
  isFiltered: boolean;
}

export function DaySection({ day: { date, periods, entries }, isFiltered }: Props): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const isToday = useToday() === date;
  const rows = [...entries, ...periods];
  return (
    <>
      <Text variant="overline" role="heading" color={isToday ? tones.rose.ink : undefined}>
        {dotted(isToday && t('calendar.today'), formats.date(date, 'weekdayAndDay'))}
      </Text>
      <Card hasRows={rows.length > 0}>
        {rows.length === 0 && (
          <Text color={colors.quiet}>{t(isFiltered ? 'calendar.emptyFiltered' : 'calendar.emptyDay')}</Text>
        )}
        {rows.map((entry) => (
          <EntryRow key={idOfEntry(entry)} entry={entry} />
        ))}
      </Card>
    </>
  );
}
