import { MAX_CLIP_SECONDS } from '@duckrow/domain/reminders';
import { SECOND } from '@duckrow/domain/time/instants';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/design/Text';
import { colors, tones } from '../../theme/colors';
import { radius, space } from '../../theme/layout';

/** Counts the seconds from when it appears, up to the longest that a clip may be. */
export function RecordingTimer({ onTimeUp }: { onTimeUp: () => void }): ReactNode {
  const { t } = useTranslation();
  const [seconds, setSeconds] = useState(0);
  const timeUp = useEffectEvent(onTimeUp);

  useEffect(() => {
    const ticker = setInterval(
      () => setSeconds((counted) => Math.min(counted + 1, MAX_CLIP_SECONDS)),
      SECOND,
    );
    const limit = setTimeout(() => timeUp(), MAX_CLIP_SECONDS * SECOND);
    return () => {
      clearInterval(ticker);
      clearTimeout(limit);
    };
  }, []);

  return (
    <View style={styles.timer}>
      <Text variant="name" role="timer" color={tones.red.ink}>
        {t('voice.timer', { seconds, limit: MAX_CLIP_SECONDS })}
      </Text>
      <View style={styles.track}>
        <View style={[styles.elapsed, { width: `${(seconds / MAX_CLIP_SECONDS) * 100}%` }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  timer: { gap: space.sm },
  track: { borderRadius: radius.pill, backgroundColor: colors.track, overflow: 'hidden' },
  elapsed: { height: space.sm, backgroundColor: tones.red.solid },
});
