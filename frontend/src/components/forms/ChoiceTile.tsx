import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { colors, tones } from '../../theme/colors';
import { radius, space, TOUCH_TARGET } from '../../theme/layout';
import { Text } from '../design/Text';
import { Touchable } from '../design/Touchable';

interface Props {
  shortLabel: string;
  /** What a screen reader says. */
  label: string;
  role: 'checkbox' | 'radio';
  isChosen: boolean;
  onPress: () => void;
}

/** One of a row of short choices that share its width. */
export function ChoiceTile({ shortLabel, label, role, isChosen, onPress }: Props): ReactNode {
  // Seven fit across. With large text they wrap onto a second row.
  const minWidth = `${12 * useWindowDimensions().fontScale}%` as const;
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isChosen}
      hitSlop={space.xs / 2}
      onPress={onPress}
      style={[styles.tile, { minWidth }, isChosen && styles.chosen]}
    >
      <Text variant="label" color={isChosen ? colors.onSolid : colors.text}>
        {shortLabel}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
    backgroundColor: colors.track,
  },
  chosen: { backgroundColor: tones.purple.solid },
});
