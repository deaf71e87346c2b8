import { sortBy } from '@duckrow/domain/lists';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/design/Button';
import { Card } from '../../components/design/Card';
import { ListScreen } from '../../components/design/ListScreen';
import { Text } from '../../components/design/Text';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Notice } from '../../components/feedback/Notice';
import { useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useTime';
import type { ScreenProps } from '../../navigation/stack';
import { useIsParent, useMe } from '../../providers/membership-context';
import { PeriodRow } from './PeriodRow';

export function PeriodsScreen({ navigation }: ScreenProps<'Periods'>): ReactNode {
  const { t } = useTranslation();
  const { role } = useMe();
  const isParent = useIsParent();
  const today = useToday();
  const periods = sortBy(useRecords('termPeriods'), ({ start, end }) => start + end);
  const current = periods.filter(({ end }) => end >= today);
  const ended = periods.filter(({ end }) => end < today).reverse();

  return (
    <ListScreen
      title={t('periods.title')}
      above={periods.length > 0 && <Notice message={t('periods.rule')} />}
      items={[...current, ...ended]}
      keyOf={(period) => period.id}
      renderItem={(period) => (
        <>
          {period === ended[0] && <Text variant="overline">{t('periods.ended')}</Text>}
          <Card hasRows>
            <PeriodRow period={period} />
          </Card>
        </>
      )}
      whenEmpty={<EmptyState message={t(`periods.empty.${role}`)} />}
      footer={
        isParent && (
          <Button icon="add" label={t('periods.add')} onPress={() => navigation.navigate('PeriodEditor')} />
        )
      }
    />
  );
}
