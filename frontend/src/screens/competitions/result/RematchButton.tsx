import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/design/Button';

export function RematchButton({
  competitionId,
  grows,
}: {
  competitionId: string;
  grows?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  // The editor opens over the list, so that saving leads to the new race and not back to the old one.
  function openEditor(): void {
    navigation.navigate('Tabs', { screen: 'Competitions' }, { pop: true });
    navigation.navigate('CompetitionEditor', { rematchOf: competitionId });
  }

  return <Button grows={grows} icon="refresh" label={t('competitions.rematch')} onPress={openEditor} />;
}
