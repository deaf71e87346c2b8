import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { tones, type Tone } from '../../theme/colors';
import { radius, space, TOUCH_TARGET } from '../../theme/layout';
import { Icon, type IconName } from '../design/Icon';
import { Text } from '../design/Text';
import { Touchable } from '../design/Touchable';

interface Props {
  message: string;
  icon?: IconName;
  tone?: Tone;
  /** Makes the whole notice a button. */
  action?: { label: string; onPress: () => void };
}

/** A tinted line of explanation or warning that stays on the screen. */
export function Notice({ message, icon = 'information-circle', tone = 'blue', action }: Props): ReactNode {
  const { tint, ink } = tones[tone];
  const style = [styles.notice, { backgroundColor: tint }];
  const content = (
    <>
      <Icon name={icon} size={20} color={ink} />
      <View style={styles.words}>
        <Text variant="label" color={ink}>
          {message}
        </Text>
        {action && (
          <Text variant="label" color={ink} style={styles.action}>
            {action.label}
          </Text>
        )}
      </View>
    </>
  );

  if (action) {
    return (
      <Touchable onPress={action.onPress} aria-live="polite" style={style}>
        {content}
      </Touchable>
    );
  }
  return (
    <View accessible aria-live="polite" style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.field,
  },
  words: { flex: 1, gap: 2 },
  action: { textDecorationLine: 'underline' },
});
