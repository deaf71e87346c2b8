import type { Competition } from '@duckrow/domain/competitions/competitions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';
import { Card } from '../../../components/design/Card';
import { Text } from '../../../components/design/Text';
import { waitingPointsOf } from '../../../features/competitions/entries';
import { useAppState } from '../../../hooks/useAppState';
import { dotted } from '../../../i18n/formats';
import { useFormats } from '../../../providers/FormatsProvider';
import { space } from '../../../theme/layout';
import { useParticipants, type Participant } from '../useParticipants';
import { describePlace } from '../wording';
import { Water } from './Water';

function Lane({
  competition,
  participant,
}: {
  competition: Competition;
  participant: Participant;
}): ReactNode {
  const { member, points, rank, toGo } = participant;
  const { t } = useTranslation();
  const formats = useFormats();
  const waiting = useAppState((state) => waitingPointsOf(state, competition.id, member.id));
  const detail = dotted(
    points > 0 && describePlace(rank, t),
    toGo > 0 && t(competition.mode === 'firstTo' ? 'race.toGo' : 'race.behind', { count: toGo }),
    waiting > 0 && t('race.waiting', { count: waiting }),
  );

  return (
    <Animated.View
      accessible
      role="group"
      aria-label={dotted(member.displayName, t('points.count', { count: points }), detail)}
      layout={LinearTransition}
    >
      <View style={styles.caption}>
        <View style={styles.words}>
          <Text variant="name" style={styles.shrinking}>
            {member.displayName}
          </Text>
          <Text variant="support" style={styles.shrinking}>
            {detail}
          </Text>
        </View>
        <Text variant="section">{formats.number(points)}</Text>
      </View>
      <Water participant={participant} mode={competition.mode} />
    </Animated.View>
  );
}

/** The leaderboard of a race that is on: a lane for each participant, best first. */
export function Lanes({ competition }: { competition: Competition }): ReactNode {
  const participants = useParticipants(competition);
  return (
    <Card>
      {participants.map((participant) => (
        <Lane key={participant.memberId} competition={competition} participant={participant} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
  shrinking: { flexShrink: 1 },
});
