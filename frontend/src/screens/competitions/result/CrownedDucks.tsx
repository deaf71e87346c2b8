import type { Member } from '@duckrow/domain/members';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { DuckShape } from '../../../components/scenes/Duck';
import { useDirection } from '../../../hooks/useLanguage';
import { sceneColors, tones } from '../../../theme/colors';
import { MIRRORED } from '../../../theme/layout';

const ROW_WIDTH = 240;
const HEIGHT_TO_WIDTH = 1.1;

/** The winners side by side. They shrink from `size` when the row would not fit a small phone. */
export function CrownedDucks({ winners, size }: { winners: Member[]; size: number }): ReactNode {
  const isMirrored = useDirection() === 'rtl';
  const width = Math.min(size, ROW_WIDTH / winners.length);
  return (
    <View aria-hidden style={[styles.row, isMirrored && MIRRORED]}>
      {winners.map(({ id, avatarColor }) => (
        <Svg key={id} width={width} height={width * HEIGHT_TO_WIDTH} viewBox="0 -20 100 110">
          <DuckShape color={avatarColor} />
          <Path
            d="M46 13L42 -10L54 -1L62 -16L70 -1L82 -10L78 13Z"
            fill={tones.gold.solid}
            stroke={sceneColors.beak}
            strokeWidth={2}
            strokeLinejoin="round"
          />
        </Svg>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', justifyContent: 'center' } });
