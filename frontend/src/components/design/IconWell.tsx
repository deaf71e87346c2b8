import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { tones, type Tone } from '../../theme/colors';
import { radius } from '../../theme/layout';
import { Icon, type IconName } from './Icon';

export function IconWell({ icon, tone }: { icon: IconName; tone: Tone }): ReactNode {
  return (
    <View style={[styles.well, { backgroundColor: tones[tone].tint }]}>
      <Icon name={icon} size={24} color={tones[tone].ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  well: { width: 48, height: 48, alignItems: 'center', justifyContent: 'center', borderRadius: radius.field },
});
