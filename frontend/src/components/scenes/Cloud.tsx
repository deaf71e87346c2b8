import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

export function Cloud({ top, start }: Pick<ViewStyle, 'top' | 'start'>): ReactNode {
  return (
    <View aria-hidden style={{ position: 'absolute', top, start }}>
      <Svg width={54} height={26} viewBox="0 0 54 26">
        <Path d="M9 25a8 7 0 0 1-1-14a9 9 0 0 1 12-5a11 11 0 0 1 21 4a9 8 0 0 1 4 15Z" fill="white" />
      </Svg>
    </View>
  );
}
