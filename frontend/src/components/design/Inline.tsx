import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../../theme/layout';

/** Pills, chips or buttons side by side, wrapping onto further lines. */
export function Inline({ style, ...props }: ViewProps): ReactNode {
  return <View {...props} style={[styles.inline, style]} />;
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
});
