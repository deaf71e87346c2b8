import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/design/Icon';
import type { PillProps } from '../../components/design/Pill';
import { colors, tones } from '../../theme/colors';
import { radius } from '../../theme/layout';

/** A week as a round mark. Approved weeks are solid, so that a run of them stands out. */
export function WeekMark({ look, size }: { look: PillProps; size: number }): ReactNode {
  const { solid, tint, ink } = tones[look.tone];
  const isSolid = look.tone === 'green';
  return (
    <View style={[styles.mark, { width: size, height: size, backgroundColor: isSolid ? solid : tint }]}>
      <Icon name={look.icon} size={Math.round(size * 0.68)} color={isSolid ? colors.onSolid : ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
