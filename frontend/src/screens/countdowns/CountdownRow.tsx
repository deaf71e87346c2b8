import { daysLeft, nextOccurrence, type Countdown } from '@duckrow/domain/countdowns';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconWell } from '../../components/design/IconWell';
import { Pill } from '../../components/design/Pill';
import { Row } from '../../components/design/Row';
import { Text } from '../../components/design/Text';
import { WaitingPill } from '../../components/feedback/WaitingPill';
import { useIsWaiting } from '../../hooks/useRecords';
import { dotted } from '../../i18n/formats';
import { useFormats } from '../../providers/FormatsProvider';
import { useIsParent } from '../../providers/membership-context';
import { tones } from '../../theme/colors';
import { usePhoneToday } from './usePhoneToday';

function DaysLeft({ days }: { days: number }): ReactNode {
  const { t } = useTranslation();
  if (days < 0) return <Pill icon="checkmark" tone="plain" label={t('countdowns.passed')} />;
  if (days > 0) return <Text variant="section">{t('countdowns.days', { count: days })}</Text>;
  return (
    <Text variant="section" color={tones.rose.ink}>
      {t('countdowns.today')}
    </Text>
  );
}

interface Props {
  countdown: Countdown;
  canOpen?: boolean;
}

/** Opens the editor for a parent, and all the countdowns for a child. */
export function CountdownRow({ countdown, canOpen = true }: Props): ReactNode {
  const { id, title, yearly } = countdown;
  const { t } = useTranslation();
  const formats = useFormats();
  const navigation = useNavigation();
  const isParent = useIsParent();
  const isWaiting = useIsWaiting(id);
  const today = usePhoneToday();
  const days = daysLeft(countdown, today);
  const date = formats.date(nextOccurrence(countdown, today), yearly ? 'day' : 'full');

  function open(): void {
    if (isParent) navigation.navigate('CountdownEditor', { id });
    else navigation.navigate('Countdowns');
  }

  return (
    <Row
      leading={<IconWell icon="balloon" tone={days < 0 ? 'plain' : 'rose'} />}
      title={title}
      detail={dotted(date, yearly && t('countdowns.yearly'))}
      trailing={
        <>
          <DaysLeft days={days} />
          {isWaiting && <WaitingPill />}
        </>
      }
      onPress={canOpen ? open : undefined}
    />
  );
}
