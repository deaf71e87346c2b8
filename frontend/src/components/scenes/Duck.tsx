import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useDirection } from '../../hooks/useLanguage';
import { colors, sceneColors } from '../../theme/colors';
import { MIRRORED } from '../../theme/layout';

interface ShapeProps {
  color: string;
  x?: number;
  y?: number;
  size?: number;
}

/** The mascot, for use inside a larger drawing. */
export function DuckShape({ color, x = 0, y = 0, size = 100 }: ShapeProps): ReactNode {
  return (
    <G transform={`translate(${x} ${y}) scale(${size / 100})`}>
      <Path
        d="M6 44C15 53 28 54 42 49L72 48C85 53 90 62 87 71C83 85 66 89 46 89C20 89 4 73 6 44Z"
        fill={color}
      />
      <Circle cx={62} cy={32} r={22} fill={color} />
      <Path d="M80 31C87 33 94 32 98 30C99 39 90 45 79 43Z" fill={sceneColors.beak} />
      <Circle cx={68} cy={27} r={3.4} fill={colors.text} />
      <Circle cx={69.2} cy={25.8} r={1.1} fill="white" />
      <Circle cx={63} cy={39} r={4.2} fill={sceneColors.cheek} opacity={0.45} />
      <Path d="M26 63C36 60 50 60 58 65C57 79 31 82 26 63Z" fill="black" opacity={0.1} />
    </G>
  );
}

/** A duck that faces the way the text runs. */
export function Duck({ color, size }: { color: string; size: number }): ReactNode {
  const isMirrored = useDirection() === 'rtl';
  return (
    <View aria-hidden style={isMirrored && MIRRORED}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <DuckShape color={color} />
      </Svg>
    </View>
  );
}
