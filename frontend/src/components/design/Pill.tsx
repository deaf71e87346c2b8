import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { tones, type Tone } from '../../theme/colors';
import { radius, space } from '../../theme/layout';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface PillProps {
  label: string;
  icon: IconName;
  tone: Tone;
}

/** A status: an icon and a word, never colour alone. */
export function Pill({ label, icon, tone }: PillProps): ReactNode {
  const { tint, ink } = tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: tint }]}>
      <Icon name={icon} size={14} color={ink} />
      <Text variant="pill" color={ink} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radius.field,
  },
  label: { flexShrink: 1 },
});
