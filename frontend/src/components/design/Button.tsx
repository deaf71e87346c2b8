import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { colors, tones, type Tone } from '../../theme/colors';
import { radius, space } from '../../theme/layout';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type Look = 'solid' | 'soft' | 'outline' | 'white' | 'link';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  tone?: Tone;
  look?: Look;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Shares the width of an `Inline` with its neighbours. */
  grows?: boolean;
}

function paintOf(look: Look, tone: Tone): { fill: string; border: string; ink: string } {
  const { solid, tint, ink } = tones[tone];
  return {
    solid: { fill: solid, border: solid, ink: tone === 'gold' ? colors.text : colors.onSolid },
    soft: { fill: tint, border: tint, ink },
    outline: { fill: colors.card, border: solid, ink },
    white: { fill: colors.card, border: colors.card, ink },
    link: { fill: 'transparent', border: 'transparent', ink },
  }[look];
}

export function Button({
  label,
  onPress,
  icon,
  tone = 'rose',
  look = 'solid',
  isBusy = false,
  isDisabled = false,
  grows = false,
}: ButtonProps): ReactNode {
  const { fill, border, ink } = isDisabled ? paintOf('soft', 'plain') : paintOf(look, tone);
  const scale = useSharedValue(1);
  const springStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      onPressIn={() => scale.set(withSpring(0.96))}
      onPressOut={() => scale.set(withSpring(1))}
      style={grows && styles.growing}
    >
      <Animated.View style={[styles.pill, { backgroundColor: fill, borderColor: border }, springStyle]}>
        {isBusy && <ActivityIndicator color={ink} aria-hidden />}
        {icon && !isBusy && <Icon name={icon} size={20} color={ink} />}
        <Text variant={look === 'link' ? 'label' : 'name'} color={ink} isCentred style={styles.label}>
          {label}
        </Text>
      </Animated.View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  growing: { flexGrow: 1, minWidth: '40%' },
  pill: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    borderWidth: 2,
  },
  label: { flexShrink: 1 },
});
