import { useWindowDimensions, type ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';

const MAX_SCALE = 5;
const TAP_SCALE = 2.5;

interface Zoom {
  gesture: ComposedGesture;
  style: AnimatedStyle<ViewStyle>;
  toggle: () => void;
}

/** Pinch or double-tap to zoom, and drag to look around. */
export function useZoom(): Zoom {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  const keepInView = (offset: number, side: number): number => {
    'worklet';
    const overhang = (side * (scale.get() - 1)) / 2;
    return clamp(offset, -overhang, overhang);
  };

  const toggle = (): void => {
    'worklet';
    scale.set(withTiming(scale.get() > 1 ? 1 : TAP_SCALE));
  };

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE))),
    Gesture.Pan().onChange(({ changeX, changeY }) => {
      x.set(keepInView(x.get() + changeX, width));
      y.set(keepInView(y.get() + changeY, height));
    }),
    Gesture.Tap().numberOfTaps(2).onEnd(toggle),
  );

  const style = useAnimatedStyle(() => ({
    transform: [
      { translateX: keepInView(x.get(), width) },
      { translateY: keepInView(y.get(), height) },
      { scale: scale.get() },
    ],
  }));

  return { gesture, style, toggle };
}
