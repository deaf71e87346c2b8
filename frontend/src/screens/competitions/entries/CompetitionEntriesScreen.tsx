import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../components/design/Text';
import { GoneScreen } from '../../../components/feedback/GoneScreen';
import { useRecord } from '../../../hooks/useRecords';
import type { ScreenProps } from '../../../navigation/stack';
import { EntryList, PagedEntryList } from './EntryList';
import { RaceEntryRow } from './RaceEntryRow';
import { useCachedEntries } from './useCachedEntries';

export function CompetitionEntriesScreen({ route }: ScreenProps<'CompetitionEntries'>): ReactNode {
  const { id } = route.params;
  const { t } = useTranslation();
  const competition = useRecord('competitions', id);
  const cached = useCachedEntries('competitionId', id);
  if (!competition) return <GoneScreen title={t('race.allEntries')} />;

  const haveLeftCache = competition.status === 'finished' && cached.length < competition.entryCount;
  const List = haveLeftCache ? PagedEntryList : EntryList;
  return (
    <List
      owner="competitionId"
      id={id}
      title={t('race.allEntries')}
      above={<Text variant="overline">{competition.name}</Text>}
      renderRow={(entry) => <RaceEntryRow entry={entry} />}
    />
  );
}
