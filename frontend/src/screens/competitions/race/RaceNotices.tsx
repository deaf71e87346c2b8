import type { Competition } from '@duckrow/domain/competitions/competitions';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/feedback/Notice';
import { countRefusedEntries } from '../../../features/competitions/entries';
import { stageOf } from '../../../features/competitions/stages';
import { useAppState } from '../../../hooks/useAppState';
import { useNow } from '../../../hooks/useTime';

/** Whatever makes the standings on this phone differ from the family's. */
export function RaceNotices({ competition }: { competition: Competition }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stage = stageOf(competition, useNow());
  const isOffline = useAppState((state) => state.isOffline);
  const refused = useAppState((state) => countRefusedEntries(state, competition.id));
  return (
    <>
      {refused > 0 && (
        <Notice
          tone="red"
          icon="alert-circle"
          message={t('race.notCounted', { count: refused })}
          action={{ label: t('outbox.open'), onPress: () => navigation.navigate('Outbox') }}
        />
      )}
      {stage === 'awaitingResult' && (
        <Notice tone="amber" icon="hourglass" message={t(`race.awaiting.${competition.mode}`)} />
      )}
      {stage === 'running' && isOffline && (
        <Notice tone="plain" icon="cloud-offline" message={t('home.offline')} />
      )}
    </>
  );
}
