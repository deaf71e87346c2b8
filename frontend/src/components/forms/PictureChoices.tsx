import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, tones } from '../../theme/colors';
import { radius, space } from '../../theme/layout';
import { Icon } from '../design/Icon';
import type { Option } from '../design/Segments';
import { Touchable } from '../design/Touchable';

interface Props<Value> {
  options: (Option<Value> & { picture: ReactNode })[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A grid of pictures, four across, of which one is chosen. */
export function PictureChoices<Value extends string>({ options, value, onChange }: Props<Value>): ReactNode {
  return (
    <View style={styles.grid}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={styles.cell}
          >
            <View style={[styles.ring, isChosen && styles.chosen]}>
              {option.picture}
              {isChosen && (
                <View style={styles.tick}>
                  <Icon name="checkmark" size={14} color={colors.onSolid} />
                </View>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.xs },
  cell: { width: '25%', alignItems: 'center' },
  ring: { padding: 3, borderRadius: radius.card, borderWidth: 2, borderColor: 'transparent' },
  chosen: { borderColor: tones.purple.solid },
  tick: {
    position: 'absolute',
    bottom: -4,
    end: -4,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: tones.purple.solid,
  },
});
