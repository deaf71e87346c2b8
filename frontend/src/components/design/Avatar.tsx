import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '../../theme/layout';
import { Duck } from '../scenes/Duck';

const QUARTER_OPACITY = '40';

/** A member: a duck in their colour. */
export function Avatar({ color, size = 48 }: { color: string; size?: number }): ReactNode {
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: color + QUARTER_OPACITY }]}>
      <Duck color={color} size={size * 0.72} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
