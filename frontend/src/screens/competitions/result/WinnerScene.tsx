import type { Competition } from '@duckrow/domain/competitions/competitions';
import { deservesConfetti } from '@duckrow/domain/competitions/standings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/design/Text';
import { Bunting } from '../../../components/scenes/Bunting';
import { Cloud } from '../../../components/scenes/Cloud';
import { Pond } from '../../../components/scenes/Pond';
import { useSky } from '../../../components/scenes/sky';
import { dotted } from '../../../i18n/formats';
import { colors } from '../../../theme/colors';
import { space } from '../../../theme/layout';
import { useWinners } from '../useParticipants';
import { describeGoal } from '../wording';
import { CrownedDucks } from './CrownedDucks';
import { ResultWords } from './ResultWords';
import { Sprinkles } from './Sprinkles';

export function WinnerScene({ competition }: { competition: Competition }): ReactNode {
  const { t } = useTranslation();
  const sky = useSky();
  const winners = useWinners(competition);
  return (
    <View style={[styles.scene, { backgroundColor: sky }]}>
      <Cloud top={6} start="60%" />
      <Bunting />
      <View>
        <ResultWords competition={competition} variant="display" />
        <Text color={colors.quiet} isCentred style={styles.race}>
          {dotted(competition.name, describeGoal(competition, t))}
        </Text>
      </View>
      <View>
        {deservesConfetti(competition) && <Sprinkles />}
        <Pond ducks={[]} height={216} />
        <View style={styles.afloat}>
          <CrownedDucks winners={winners} size={176} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { gap: space.lg, paddingTop: space.lg },
  race: { paddingHorizontal: space.lg },
  afloat: { position: 'absolute', start: 0, end: 0, bottom: 18 },
});
