import type { PlainDate } from '@duckrow/domain/time/dates';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/design/IconButton';
import { Text } from '../../components/design/Text';
import { monthAfter, monthBefore } from '../../features/calendar/month';
import { useFormats } from '../../providers/FormatsProvider';
import { space } from '../../theme/layout';

interface Props {
  month: PlainDate;
  onChange: (month: PlainDate) => void;
}

export function MonthStepper({ month, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="chevron-back"
        label={t('calendar.previousMonth')}
        onPress={() => onChange(monthBefore(month))}
      />
      <Text variant="section" role="heading" aria-live="polite" isCentred style={styles.name}>
        {formats.date(month, 'month')}
      </Text>
      <IconButton
        icon="chevron-forward"
        label={t('calendar.nextMonth')}
        onPress={() => onChange(monthAfter(month))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flex: 1 },
});
