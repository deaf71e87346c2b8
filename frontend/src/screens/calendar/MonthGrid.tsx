import { WEEKDAYS, type PlainDate } from '@duckrow/domain/time/dates';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '../../components/design/Card';
import { Text } from '../../components/design/Text';
import { monthOf, toWeekRows, type CalendarDay } from '../../features/calendar/month';
import { useToday } from '../../hooks/useTime';
import { useFormats } from '../../providers/FormatsProvider';
import { colors } from '../../theme/colors';
import { space } from '../../theme/layout';
import { DayCell } from './DayCell';

// On a narrower phone, seven days that a thumb can hit need the page's gutters too.
const NARROWEST_WITH_GUTTERS = 360;

interface Props {
  days: CalendarDay[];
  chosenDate: PlainDate;
  onChoose: (date: PlainDate) => void;
}

export function MonthGrid({ days, chosenDate, onChoose }: Props): ReactNode {
  const formats = useFormats();
  const today = useToday();
  const isNarrow = useWindowDimensions().width < NARROWEST_WITH_GUTTERS;
  return (
    <Card style={[styles.card, isNarrow && styles.edgeToEdge]}>
      <View aria-hidden style={styles.week}>
        {WEEKDAYS.map((weekday) => (
          <Text
            key={weekday}
            variant="pill"
            color={colors.quiet}
            isCentred
            maxFontSizeMultiplier={1.3}
            style={styles.column}
          >
            {formats.weekday(weekday, 'short')}
          </Text>
        ))}
      </View>
      <View role="radiogroup" aria-label={formats.date(chosenDate, 'month')}>
        {toWeekRows(monthOf(chosenDate), days).map((week, row) => (
          <View key={row} style={styles.week}>
            {week.map((day, column) =>
              day ? (
                <DayCell
                  key={column}
                  day={day}
                  isToday={day.date === today}
                  isChosen={day.date === chosenDate}
                  onPress={() => onChoose(day.date)}
                />
              ) : (
                <View key={column} style={styles.column} />
              ),
            )}
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingHorizontal: 0, paddingVertical: space.md },
  edgeToEdge: { marginHorizontal: -space.lg, borderRadius: 0 },
  week: { flexDirection: 'row' },
  column: { flex: 1 },
});
