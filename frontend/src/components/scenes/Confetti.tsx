import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { partyColor } from './party-colors';

const SCRAP_LENGTH = 13;
const SWAY = 18;

const SCRAPS = Array.from({ length: 48 }, (_, index) => ({
  color: partyColor(index),
  percentAcross: Math.random() * 100,
  delay: index * 45,
  duration: 2200 + Math.random() * 1400,
  turns: Math.random() * 4 - 2,
}));

function Scrap({ scrap, drop }: { scrap: (typeof SCRAPS)[number]; drop: number }): ReactNode {
  const { color, percentAcross, delay, duration, turns } = scrap;
  const fallen = useSharedValue(0);

  useEffect(() => {
    fallen.set(withDelay(delay, withTiming(1, { duration, easing: Easing.linear })));
  }, [fallen, delay, duration]);

  const falling = useAnimatedStyle(() => {
    const angle = fallen.get() * turns * 2 * Math.PI;
    return {
      transform: [
        { translateX: Math.sin(angle) * SWAY },
        { translateY: fallen.get() * (drop + 2 * SCRAP_LENGTH) },
        { rotate: `${angle}rad` },
      ],
    };
  });

  return (
    <Animated.View style={[styles.scrap, { start: `${percentAcross}%`, backgroundColor: color }, falling]} />
  );
}

/** One shower of paper over the whole of its parent. Taps pass through it. */
export function Confetti(): ReactNode {
  const [height, setHeight] = useState(0);
  const isMotionReduced = useReducedMotion();
  if (isMotionReduced) return null;
  return (
    <View
      aria-hidden
      testID="confetti"
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[StyleSheet.absoluteFill, styles.air]}
    >
      {SCRAPS.map((scrap, index) => (
        <Scrap key={index} scrap={scrap} drop={height} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  air: { overflow: 'hidden', pointerEvents: 'none' },
  scrap: { position: 'absolute', top: -SCRAP_LENGTH, width: SCRAP_LENGTH, height: 7, borderRadius: 2 },
});
