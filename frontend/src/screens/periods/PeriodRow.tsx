import type { TermPeriod } from '@duckrow/domain/periods';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconWell } from '../../components/design/IconWell';
import { Row } from '../../components/design/Row';
import { WaitingPill } from '../../components/feedback/WaitingPill';
import { useIsWaiting } from '../../hooks/useRecords';
import { useFormats } from '../../providers/FormatsProvider';
import { useIsParent } from '../../providers/membership-context';

const WELLS = {
  term: <IconWell icon="school" tone="blue" />,
  holiday: <IconWell icon="sunny" tone="gold" />,
};

export function PeriodRow({ period }: { period: TermPeriod }): ReactNode {
  const { id, kind, start, end } = period;
  const { t } = useTranslation();
  const formats = useFormats();
  const navigation = useNavigation();
  const isParent = useIsParent();
  const isWaiting = useIsWaiting(id);
  const isWithinOneYear = start.slice(0, 4) === end.slice(0, 4);
  return (
    <Row
      leading={WELLS[kind]}
      title={t(`periods.kind.${kind}`)}
      detail={t('periods.range', {
        start: formats.date(start, isWithinOneYear ? 'day' : 'full'),
        end: formats.date(end, 'full'),
      })}
      trailing={isWaiting && <WaitingPill />}
      onPress={isParent ? () => navigation.navigate('PeriodEditor', { id }) : undefined}
    />
  );
}
