import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, tones } from '../../theme/colors';
import { radius, TOUCH_TARGET } from '../../theme/layout';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** The screen's main action, in solid rose. */
  isMain?: boolean;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, isMain = false, isDisabled = false }: Props): ReactNode {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.circle, isMain && styles.main]}
    >
      <Icon name={icon} size={isMain ? 28 : 22} color={isMain ? colors.onSolid : colors.text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  main: { backgroundColor: tones.rose.solid, borderColor: tones.rose.solid },
});
