import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { partyColor } from '../../../components/scenes/party-colors';

/** Each is a percentage across, a percentage down, and a tilt in degrees. The middle is left for the winners. */
const PLACES = [
  [4, 22, 15],
  [10, 52, -30],
  [15, 6, 60],
  [20, 34, -70],
  [27, 14, -25],
  [31, 40, 40],
  [38, 3, 80],
  [42, 24, -45],
  [69, 6, -60],
  [76, 28, 70],
  [81, 12, -15],
  [83, 46, 25],
  [89, 30, -50],
  [93, 8, 35],
] as const;

/** Confetti that stays in the picture, behind whatever else is in its parent. */
export function Sprinkles(): ReactNode {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {PLACES.map(([across, down, tilt], index) => (
        <View
          key={across}
          style={[
            styles.sprinkle,
            {
              start: `${across}%`,
              top: `${down}%`,
              backgroundColor: partyColor(index),
              transform: [{ rotate: `${tilt}deg` }],
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sprinkle: { position: 'absolute', width: 12, height: 7, borderRadius: 2 },
});
