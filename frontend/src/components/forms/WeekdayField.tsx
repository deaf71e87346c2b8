import { WEEKDAYS } from '@duckrow/domain/time/dates';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useFormats } from '../../providers/FormatsProvider';
import { colors, tones } from '../../theme/colors';
import { radius, space, TOUCH_TARGET } from '../../theme/layout';
import { Text } from '../design/Text';
import { Touchable } from '../design/Touchable';
import { Field } from './Field';
import { useChoice, type ChoiceProps } from './useChoice';

export function WeekdayField<Values extends FieldValues>(field: ChoiceProps<Values, number>): ReactNode {
  const formats = useFormats();
  const { role, isChosen, choose, error } = useChoice<Values, number>(field);
  return (
    <Field label={field.label} hint={field.hint} error={error}>
      <View style={styles.week}>
        {WEEKDAYS.map((weekday) => (
          <Touchable
            key={weekday}
            role={role}
            aria-label={formats.weekday(weekday)}
            aria-checked={isChosen(weekday)}
            hitSlop={space.xs / 2}
            onPress={() => choose(weekday)}
            style={[styles.day, isChosen(weekday) && styles.chosen]}
          >
            <Text variant="label" color={isChosen(weekday) ? colors.onSolid : colors.text}>
              {formats.weekday(weekday, 'short')}
            </Text>
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  day: {
    flexGrow: 1,
    minWidth: 32,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
    backgroundColor: colors.track,
  },
  chosen: { backgroundColor: tones.purple.solid },
});
