import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, tones } from '../../theme/colors';
import { radius, SOFT_SHADOW, space, TOUCH_TARGET } from '../../theme/layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface Props<Value> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Switches between views of one screen. It scrolls sideways when the options do not fit. */
export function Segments<Value extends string | null>({ options, value, onChange }: Props<Value>): ReactNode {
  return (
    <View style={styles.track}>
      <ScrollView
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.options}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onChange(option.value)}
              style={[styles.option, isSelected && styles.selected]}
            >
              <Text
                variant="label"
                color={isSelected ? tones.purple.ink : colors.quiet}
                numberOfLines={1}
                style={options.length > 2 && styles.oneOfMany}
              >
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.pill, backgroundColor: colors.track, overflow: 'hidden' },
  options: { flexGrow: 1, padding: 3 },
  option: {
    flexGrow: 1,
    minWidth: 64,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
  },
  // A long name is cut short, so that the next option shows that there is more to scroll to.
  oneOfMany: { maxWidth: 110 },
  selected: { backgroundColor: colors.card, boxShadow: SOFT_SHADOW },
});
