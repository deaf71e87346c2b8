import type { CompetitionMode } from '@duckrow/domain/competitions/competitions';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Icon } from '../../../components/design/Icon';
import { Duck } from '../../../components/scenes/Duck';
import { sceneColors, tones } from '../../../theme/colors';
import { radius, space } from '../../../theme/layout';
import type { Participant } from '../useParticipants';

const DUCK_SIZE = 44;
const HALF_A_DUCK = DUCK_SIZE / 2;
const SWIM = { duration: 900 };

/** A strip of water, along which a participant's duck swims to where its points have brought it. */
export function Water({ participant, mode }: { participant: Participant; mode: CompetitionMode }): ReactNode {
  const { progress, member } = participant;
  const isMotionReduced = useReducedMotion();
  const swum = useSharedValue(isMotionReduced ? progress : 0);
  const distance = useAnimatedStyle(() => ({ width: `${swum.get() * 100}%` }));

  useEffect(() => {
    swum.set(isMotionReduced ? progress : withTiming(progress, SWIM));
  }, [swum, progress, isMotionReduced]);

  return (
    <View aria-hidden style={styles.water}>
      <View style={styles.course}>
        <Animated.View style={[styles.swum, distance]}>
          <View style={styles.wake} />
          <View style={styles.duck}>
            <Duck color={member.avatarColor} size={DUCK_SIZE} />
          </View>
        </Animated.View>
      </View>
      <Icon name={mode === 'firstTo' ? 'flag' : 'hourglass'} size={20} color={tones.rose.solid} />
    </View>
  );
}

const styles = StyleSheet.create({
  water: {
    height: 30,
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: space.md,
    paddingEnd: space.sm,
    borderRadius: radius.pill,
    backgroundColor: sceneColors.sky,
  },
  course: { flex: 1, height: '100%', marginHorizontal: HALF_A_DUCK },
  swum: { height: '100%' },
  wake: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    start: -HALF_A_DUCK,
    end: -space.sm,
    borderRadius: radius.pill,
    backgroundColor: sceneColors.farWater,
  },
  duck: { position: 'absolute', bottom: 0, end: -HALF_A_DUCK, width: DUCK_SIZE },
});
