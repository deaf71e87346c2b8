import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/design/Text';
import { Touchable } from '../../components/design/Touchable';
import type { EntryKind } from '../../features/calendar/entry';
import { countOn, type CalendarDay } from '../../features/calendar/month';
import { useFormats } from '../../providers/FormatsProvider';
import { colors, tones } from '../../theme/colors';
import { radius, TOUCH_TARGET } from '../../theme/layout';
import { KIND_LOOKS, lookOf } from './entry-looks';

const MAX_DOTS = 4;

// Rarest first, so that a birthday or a test is never crowded out by what happens daily.
const DOT_ORDER: EntryKind[] = [
  'countdown',
  'deadline',
  'competition',
  'book',
  'job',
  'reminder',
  'timetable',
];

interface Props {
  day: CalendarDay;
  isToday: boolean;
  isChosen: boolean;
  onPress: () => void;
}

export function DayCell({ day, isToday, isChosen, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const date = formats.date(day.date, 'weekdayAndDay');
  const count = countOn(day);
  const kinds = DOT_ORDER.filter((kind) => day.entries.some(({ link }) => link.kind === kind));
  const period = day.periods.find(({ periodKind }) => periodKind === 'holiday') ?? day.periods[0];

  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      aria-label={count > 0 ? t('calendar.dayWithItems', { date, count }) : date}
      onPress={onPress}
      style={styles.cell}
    >
      <View style={[styles.circle, isToday && styles.today, isChosen && styles.chosen]}>
        <Text variant="label" color={isChosen ? colors.onSolid : colors.text} maxFontSizeMultiplier={1.3}>
          {formats.number(Number(day.date.slice(-2)))}
        </Text>
      </View>
      <View style={styles.dots}>
        {kinds.slice(0, MAX_DOTS).map((kind) => (
          <View key={kind} style={[styles.dot, { backgroundColor: tones[KIND_LOOKS[kind].tone].solid }]} />
        ))}
      </View>
      <View style={[styles.band, period && { backgroundColor: tones[lookOf(period).tone].tint }]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, minHeight: TOUCH_TARGET, alignItems: 'center', gap: 2, paddingTop: 2 },
  circle: {
    minWidth: 32,
    minHeight: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.card,
  },
  today: { borderColor: tones.purple.solid },
  chosen: { borderColor: tones.purple.solid, backgroundColor: tones.purple.solid },
  dots: { height: 6, flexDirection: 'row', gap: 2 },
  dot: { width: 6, borderRadius: radius.pill },
  band: { height: 4, alignSelf: 'stretch' },
});
