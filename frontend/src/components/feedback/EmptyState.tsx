import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, duckColors } from '../../theme/colors';
import { space } from '../../theme/layout';
import { Avatar } from '../design/Avatar';
import { Button, type ButtonProps } from '../design/Button';
import { Text } from '../design/Text';

/** A duck, one sentence, and the button that fills the screen unless its footer has that already. */
export function EmptyState({ message, action }: { message: string; action?: ButtonProps }): ReactNode {
  return (
    <View style={styles.empty}>
      <Avatar color={duckColors.yellow} size={104} />
      <Text color={colors.quiet} isCentred>
        {message}
      </Text>
      {action && <Button look="soft" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: space.lg, paddingHorizontal: space.lg, paddingVertical: space.xxl },
});
