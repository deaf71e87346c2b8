import { shiftWeek, weekAt } from '@duckrow/domain/jobs/mondays';
import type { PlainDate } from '@duckrow/domain/time/dates';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/design/IconButton';
import { Text } from '../../../components/design/Text';
import type { Board } from '../../../features/jobs/board';
import { useNow } from '../../../hooks/useTime';
import { useFamily } from '../../../providers/membership-context';
import { space } from '../../../theme/layout';
import { useWeekSpan } from './useWeekSpan';

interface Props {
  weekOf: PlainDate;
  board: Board;
  onChange: (weekOf: PlainDate) => void;
}

/** Steps between the family's first week and next week. */
export function WeekPager({ weekOf, board, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { createdAt, timezone } = useFamily();
  const span = useWeekSpan(weekOf);
  const isAhead = weekOf > weekAt(useNow(), timezone);
  const tally = t('jobs.board.approved', { approved: board.approvedCount, total: board.expectedCount });

  return (
    <View style={styles.pager}>
      <IconButton
        icon="chevron-back"
        label={t('jobs.board.earlier')}
        isDisabled={weekOf <= weekAt(createdAt, timezone)}
        onPress={() => onChange(shiftWeek(weekOf, -1))}
      />
      <View accessible aria-live="polite" style={styles.words}>
        <Text variant="section" role="heading" isCentred>
          {span}
        </Text>
        {(isAhead || board.expectedCount > 0) && (
          <Text variant="support" isCentred>
            {isAhead ? t('jobs.board.nextWeek') : tally}
          </Text>
        )}
      </View>
      <IconButton
        icon="chevron-forward"
        label={t('jobs.board.later')}
        isDisabled={isAhead}
        onPress={() => onChange(shiftWeek(weekOf, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
});
