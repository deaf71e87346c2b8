import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { useDirection } from '../../hooks/useLanguage';
import { colors, sceneColors } from '../../theme/colors';
import { MIRRORED } from '../../theme/layout';
import { DuckShape } from './Duck';

interface Swimmer {
  color: string;
  size: number;
}

const WAVE_LENGTH = 130;
const SPACING = 1.12;
const ROOM_FOR_REEDS = 60;

function wave(width: number, top: number, shift: number, bottom: number): string {
  const halves = Math.ceil(((width + shift) / WAVE_LENGTH) * 2);
  return `M${-shift} ${top}q${WAVE_LENGTH / 4} -7 ${WAVE_LENGTH / 2} 0${`t${WAVE_LENGTH / 2} 0`.repeat(halves)}V${bottom}H${-shift}Z`;
}

function lengthOfRow(ducks: Swimmer[]): number {
  return ducks.reduce((length, duck) => length + duck.size * SPACING, 0);
}

function shrinkToFit(ducks: Swimmer[], room: number): Swimmer[] {
  const scale = Math.min(1, room / lengthOfRow(ducks));
  return ducks.map((duck) => ({ ...duck, size: duck.size * scale }));
}

function Reeds({ x, y }: { x: number; y: number }): ReactNode {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Path
        d="M14 62Q15 36 11 16M24 62Q23 30 28 10M33 62Q34 44 41 32M6 62Q5 48 0 39"
        stroke={sceneColors.reed}
        strokeWidth={2.6}
        strokeLinecap="round"
        fill="none"
      />
      <Rect x={7} y={5} width={7.5} height={20} rx={3.75} fill={sceneColors.reedHead} />
      <Rect x={24} y={0} width={7.5} height={20} rx={3.75} fill={sceneColors.reedHead} />
    </G>
  );
}

/** The foot of a scene: ducks in a row on the water, the last one leading. It needs a sky behind it. */
export function Pond({ ducks, height = 84 }: { ducks: Swimmer[]; height?: number }): ReactNode {
  const { width } = useWindowDimensions();
  const isMirrored = useDirection() === 'rtl';
  const room = width - ROOM_FOR_REEDS;
  const fitting = shrinkToFit(ducks, room);
  const rowStart = (room - lengthOfRow(fitting)) / 2;
  const shore = height - 42;

  return (
    <View aria-hidden style={isMirrored && MIRRORED}>
      <Svg width={width} height={height}>
        <Path
          d={`M0 ${shore - 12}Q${width * 0.2} ${shore - 30} ${width * 0.48} ${shore - 14}T${width} ${shore - 28}V${height - 20}H0Z`}
          fill={sceneColors.hill}
        />
        <Path d={wave(width, shore, 0, height - 10)} fill={sceneColors.farWater} />
        <Reeds x={width - 54} y={height - 84} />
        {fitting.map(({ color, size }, index) => (
          <DuckShape
            key={index}
            color={color}
            size={size}
            x={rowStart + lengthOfRow(fitting.slice(0, index))}
            y={height - 21 - size * 0.87}
          />
        ))}
        <Path d={wave(width, height - 22, 45, height - 1)} fill={sceneColors.nearWater} />
        <Path d={wave(width, height - 6, 100, height + 1)} fill={colors.page} />
      </Svg>
    </View>
  );
}
