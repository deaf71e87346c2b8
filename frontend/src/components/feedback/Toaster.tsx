import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { colors, tones, type Tone } from '../../theme/colors';
import { radius, SOFT_SHADOW, space } from '../../theme/layout';
import { Icon, type IconName } from '../design/Icon';
import { Text } from '../design/Text';

function Message({ text, icon, tone }: { text?: string; icon: IconName; tone: Tone }): ReactNode {
  if (!text) return null;
  return (
    <View style={[styles.message, { backgroundColor: tones[tone].solid }]}>
      <Icon name={icon} color={colors.onSolid} />
      <Text variant="label" color={colors.onSolid} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const LOOKS: ToastConfig = {
  success: ({ text1 }) => <Message text={text1} icon="checkmark-circle" tone="green" />,
  error: ({ text1 }) => <Message text={text1} icon="alert-circle" tone="red" />,
};

export function Toaster(): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.layer}>
      <Toast config={LOOKS} topOffset={insets.top + space.md} swipeable={false} />
    </View>
  );
}

const styles = StyleSheet.create({
  // A message lies over the header, whose buttons must stay within reach.
  layer: { position: 'absolute', top: 0, start: 0, end: 0, pointerEvents: 'none' },
  message: {
    maxWidth: '90%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
    boxShadow: SOFT_SHADOW,
  },
  text: { flexShrink: 1 },
});
