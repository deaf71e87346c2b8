import { deservesConfetti } from '@duckrow/domain/competitions/standings';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/design/Button';
import { Inline } from '../../../components/design/Inline';
import { Screen } from '../../../components/design/Screen';
import { GoneScreen } from '../../../components/feedback/GoneScreen';
import { Confetti } from '../../../components/scenes/Confetti';
import { SkyContext } from '../../../components/scenes/sky';
import { noteCelebrated } from '../../../features/competitions/celebrations';
import { useRecord } from '../../../hooks/useRecords';
import type { ScreenProps } from '../../../navigation/stack';
import { useClient } from '../../../providers/client-context';
import { useIsParent } from '../../../providers/membership-context';
import { tones } from '../../../theme/colors';
import { FinalStandings } from './FinalStandings';
import { RematchButton } from './RematchButton';
import { WinnerScene } from './WinnerScene';

export function WinnerScreen({ route, navigation }: ScreenProps<'Winner'>): ReactNode {
  const { id } = route.params;
  const { t } = useTranslation();
  const client = useClient();
  const isParent = useIsParent();
  const competition = useRecord('competitions', id);

  useEffect(() => {
    const { system, crashReports } = client.services;
    system.tapHaptic();
    // Noted on leaving, because this screen can open while the app is in the background and nobody is looking.
    return navigation.addListener(
      'beforeRemove',
      () => void noteCelebrated(client, id).catch(crashReports.record),
    );
  }, [client, navigation, id]);

  if (!competition) return <GoneScreen title={t('competitions.competition')} />;

  const footer = (
    <Inline>
      <Button
        grows
        look={isParent ? 'outline' : 'solid'}
        label={t('common.done')}
        onPress={() => navigation.goBack()}
      />
      {isParent && <RematchButton grows competitionId={id} />}
    </Inline>
  );

  return (
    <SkyContext value={tones.gold.tint}>
      <Screen scene={<WinnerScene competition={competition} />} footer={footer}>
        <FinalStandings competition={competition} />
      </Screen>
      {deservesConfetti(competition) && <Confetti />}
    </SkyContext>
  );
}
