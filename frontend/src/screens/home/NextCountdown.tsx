import { upcomingCountdowns } from '@duckrow/domain/countdowns';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../hooks/useRecords';
import { CountdownRow } from '../countdowns/CountdownRow';
import { usePhoneToday } from '../countdowns/usePhoneToday';
import { RowsSection } from './RowsSection';

export function NextCountdown(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const next = upcomingCountdowns(useRecords('countdowns'), usePhoneToday()).slice(0, 1);
  return (
    <RowsSection
      title={t('home.countdown')}
      rows={next.map((countdown) => (
        <CountdownRow key={countdown.id} countdown={countdown} />
      ))}
      onSeeAll={() => navigation.navigate('Countdowns')}
    />
  );
}
