import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/design/Card';
import { Section } from '../../../components/design/Section';
import { Text } from '../../../components/design/Text';
import { Notice } from '../../../components/feedback/Notice';
import { useMe } from '../../../providers/membership-context';
import { useMayScore } from '../useMayScore';
import { RaceEntryRow } from './RaceEntryRow';
import { useCachedEntries } from './useCachedEntries';

const ENTRIES_SHOWN = 3;

export function LatestPoints({ competitionId }: { competitionId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useMe();
  const mayScore = useMayScore(competitionId);
  const entries = useCachedEntries('competitionId', competitionId);
  if (entries.length === 0) return <Notice icon="water" message={t(`race.noEntries.${role}`)} />;

  const seeAll = {
    label: t('common.seeAll'),
    onPress: () => navigation.navigate('CompetitionEntries', { id: competitionId }),
  };
  return (
    <Section title={t('race.latest')} link={seeAll}>
      <Card hasRows>
        {entries.slice(0, ENTRIES_SHOWN).map((entry) => (
          <RaceEntryRow key={entry.id} entry={entry} />
        ))}
      </Card>
      {mayScore && (
        <Text variant="support" isCentred>
          {t('race.withdrawHint')}
        </Text>
      )}
    </Section>
  );
}
