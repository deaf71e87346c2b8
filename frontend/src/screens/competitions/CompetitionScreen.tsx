import type { Competition } from '@duckrow/domain/competitions/competitions';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/design/Screen';
import { Section } from '../../components/design/Section';
import { GoneScreen } from '../../components/feedback/GoneScreen';
import { useRecord } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/stack';
import { useIsParent } from '../../providers/membership-context';
import { TermPills } from './TermPills';
import { LatestPoints } from './entries/LatestPoints';
import { ActivityList } from './race/ActivityList';
import { CompetitionMenu } from './race/CompetitionMenu';
import { Lanes } from './race/Lanes';
import { LogActivityButton } from './race/LogActivityButton';
import { RaceNotices } from './race/RaceNotices';
import { FinalStandings } from './result/FinalStandings';
import { RematchButton } from './result/RematchButton';
import { WinnerBanner } from './result/WinnerBanner';
import { useMayScore } from './useMayScore';

function Race({ competition }: { competition: Competition }): ReactNode {
  const { t } = useTranslation();
  const mayScore = useMayScore(competition.id);
  return (
    <Screen
      title={competition.name}
      control={mayScore && <CompetitionMenu competition={competition} />}
      footer={mayScore && <LogActivityButton competition={competition} />}
    >
      <TermPills competition={competition} />
      <RaceNotices competition={competition} />
      <Lanes competition={competition} />
      <LatestPoints competitionId={competition.id} />
      <Section title={t('race.worth')}>
        <ActivityList activities={competition.activities} />
      </Section>
    </Screen>
  );
}

function Result({ competition }: { competition: Competition }): ReactNode {
  const { id, name } = competition;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isParent = useIsParent();
  const allEntries = {
    label: t('race.allEntries'),
    onPress: () => navigation.navigate('CompetitionEntries', { id }),
  };
  return (
    <Screen title={name} footer={isParent && <RematchButton competitionId={id} />}>
      <TermPills competition={competition} />
      <RaceNotices competition={competition} />
      <WinnerBanner competition={competition} />
      <Section title={t('winner.standings')} link={allEntries}>
        <FinalStandings competition={competition} />
      </Section>
    </Screen>
  );
}

export function CompetitionScreen({ route }: ScreenProps<'Competition'>): ReactNode {
  const { t } = useTranslation();
  const competition = useRecord('competitions', route.params.id);
  if (!competition) return <GoneScreen title={t('competitions.competition')} />;
  return competition.status === 'finished' ? (
    <Result competition={competition} />
  ) : (
    <Race competition={competition} />
  );
}
