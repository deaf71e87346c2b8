import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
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
  isBusy?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  isMain = false,
  isDisabled = false,
  isBusy = false,
}: Props): ReactNode {
  const ink = isMain ? colors.onSolid : colors.text;
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      style={[styles.circle, isMain && styles.main]}
    >
      {isBusy ? (
        <ActivityIndicator color={ink} aria-hidden />
      ) : (
        <Icon name={icon} size={isMain ? 28 : 22} color={ink} />
      )}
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
