import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Path, Polyline } from 'react-native-svg';
import { duckColors } from '../../theme/colors';
import { partyColor } from './party-colors';

const FLAG_SIZE = 30;
const FLAG_PITCH = 36;
const SAG = 22;
const MARGIN = 6;

/** A string of flags from one side of the screen to the other. */
export function Bunting(): ReactNode {
  const { width } = useWindowDimensions();
  const gaps = Math.ceil(width / FLAG_PITCH);
  const knots = Array.from({ length: gaps + 1 }, (_, index) => {
    const along = index / gaps;
    const slope = ((SAG * Math.PI) / width) * Math.cos(along * Math.PI);
    return {
      x: along * width,
      y: MARGIN + SAG * Math.sin(along * Math.PI),
      tilt: Math.round((Math.atan(slope) * 180) / Math.PI),
    };
  });

  return (
    <View aria-hidden>
      <Svg width={width} height={MARGIN + SAG + FLAG_SIZE}>
        <Polyline
          points={knots.flatMap(({ x, y }) => [x, y]).join(' ')}
          stroke={duckColors.brown}
          fill="none"
        />
        {knots.map(({ x, y, tilt }, index) => (
          <Path
            key={index}
            d={`M${-FLAG_SIZE / 2} 0h${FLAG_SIZE}L0 ${FLAG_SIZE}Z`}
            transform={`translate(${x} ${y}) rotate(${tilt})`}
            fill={partyColor(index)}
          />
        ))}
      </Svg>
    </View>
  );
}
