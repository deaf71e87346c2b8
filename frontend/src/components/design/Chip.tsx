import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, tones } from '../../theme/colors';
import { radius, space, TOUCH_TARGET } from '../../theme/layout';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** A chip that is a choice is a `checkbox` or a `radio`. */
  role?: 'button' | 'checkbox' | 'radio';
  isChosen?: boolean;
  isDisabled?: boolean;
}

export function Chip({
  label,
  onPress,
  icon,
  role = 'button',
  isChosen = false,
  isDisabled = false,
}: Props): ReactNode {
  const ink = isChosen ? tones.purple.ink : colors.quiet;
  const shownIcon = isChosen ? 'checkmark' : icon;
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isChosen}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.chip, isChosen && styles.chosen]}
    >
      {shownIcon && <Icon name={shownIcon} size={16} color={ink} />}
      <Text variant="label" color={ink} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    borderRadius: radius.sheet,
    borderWidth: 2,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: tones.purple.solid, backgroundColor: tones.purple.tint },
  label: { flexShrink: 1 },
});
