import type { Competition } from '@duckrow/domain/competitions/competitions';
import { deservesConfetti } from '@duckrow/domain/competitions/standings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../../components/feedback/Notice';
import { Bunting } from '../../../components/scenes/Bunting';
import { tones } from '../../../theme/colors';
import { radius, space } from '../../../theme/layout';
import { useWinners } from '../useParticipants';
import { CrownedDucks } from './CrownedDucks';
import { ResultWords } from './ResultWords';
import { Sprinkles } from './Sprinkles';

export function WinnerBanner({ competition }: { competition: Competition }): ReactNode {
  const { t } = useTranslation();
  const winners = useWinners(competition);
  if (winners.length === 0) return <Notice tone="plain" icon="flag" message={t('winner.someoneLeft')} />;
  return (
    <View style={styles.banner}>
      <Bunting />
      <View style={styles.stage}>
        {deservesConfetti(competition) && <Sprinkles />}
        <CrownedDucks winners={winners} size={88} />
      </View>
      <ResultWords competition={competition} variant="title" />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    gap: space.xs,
    paddingBottom: space.lg,
    borderRadius: radius.card,
    backgroundColor: tones.gold.tint,
    overflow: 'hidden',
  },
  stage: { alignSelf: 'stretch' },
});
