import type { Competition } from '@duckrow/domain/competitions/competitions';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/design/Card';
import { Icon } from '../../components/design/Icon';
import { Text } from '../../components/design/Text';
import { Touchable } from '../../components/design/Touchable';
import { dotted } from '../../i18n/formats';
import { useFormats } from '../../providers/FormatsProvider';
import { space } from '../../theme/layout';
import { TermPills } from './TermPills';
import { Water } from './race/Water';
import { useParticipants, type Participant } from './useParticipants';
import { namesOf } from './wording';

const LANES_SHOWN = 3;

function useLeadLine(participants: Participant[]): string {
  const { t } = useTranslation();
  const formats = useFormats();
  const [first] = participants;
  if (!first || first.points === 0) return t('race.noPoints');

  const leaders = participants.filter(({ rank }) => rank === 1).map(({ member }) => member);
  return dotted(
    leaders.length > 1
      ? t('race.level', { names: formats.list(namesOf(leaders)) })
      : t('race.leads', { name: first.member.displayName }),
    first.toGo > 0 ? t('race.toGo', { count: first.toGo }) : t('points.count', { count: first.points }),
  );
}

/** A race that is on, in short: who leads, the front ducks, and what is left. */
export function RaceCard({ competition }: { competition: Competition }): ReactNode {
  const { id, name, mode } = competition;
  const navigation = useNavigation();
  const participants = useParticipants(competition);
  const leadLine = useLeadLine(participants);
  return (
    <Touchable onPress={() => navigation.navigate('Competition', { id })}>
      <Card>
        <View style={styles.heading}>
          <View style={styles.words}>
            <Text variant="section">{name}</Text>
            <Text variant="support">{leadLine}</Text>
          </View>
          <Icon name="chevron-forward" size={20} />
        </View>
        <View style={styles.lanes}>
          {participants.slice(0, LANES_SHOWN).map((participant) => (
            <Water key={id + participant.memberId} participant={participant} mode={mode} />
          ))}
        </View>
        <TermPills competition={competition} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
  lanes: { marginTop: -space.sm },
});
