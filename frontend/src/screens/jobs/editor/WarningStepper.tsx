import { MAX_WARN_HOURS, MIN_WARN_HOURS } from '@duckrow/domain/jobs/jobs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/design/IconButton';
import { Inline } from '../../../components/design/Inline';
import { Text } from '../../../components/design/Text';
import { ChoiceTile } from '../../../components/forms/ChoiceTile';
import { space } from '../../../theme/layout';

const COMMON_HOURS = [3, 12, 24, 48, MAX_WARN_HOURS];

interface Props {
  hours: number;
  onChange: (hours: number) => void;
}

/** The buttons move by an hour, and the tiles jump. */
export function WarningStepper({ hours, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Inline style={styles.spread}>
        <Text variant="label">{t('jobs.editor.warnBefore')}</Text>
        <View style={styles.stepper}>
          <IconButton
            icon="remove"
            label={t('jobs.editor.hourLess')}
            isDisabled={hours <= MIN_WARN_HOURS}
            onPress={() => onChange(hours - 1)}
          />
          <Text variant="section" aria-live="polite" isCentred style={styles.hours}>
            {t('jobs.editor.hours', { count: hours })}
          </Text>
          <IconButton
            icon="add"
            label={t('jobs.editor.hourMore')}
            isDisabled={hours >= MAX_WARN_HOURS}
            onPress={() => onChange(hours + 1)}
          />
        </View>
      </Inline>
      <Inline style={styles.tiles}>
        {COMMON_HOURS.map((common) => (
          <ChoiceTile
            key={common}
            role="radio"
            label={t('jobs.editor.hours', { count: common })}
            shortLabel={t('jobs.editor.shortHours', { hours: common })}
            isChosen={common === hours}
            onPress={() => onChange(common)}
          />
        ))}
      </Inline>
    </>
  );
}

const styles = StyleSheet.create({
  spread: { justifyContent: 'space-between' },
  stepper: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: space.xs },
  // Wide enough that the buttons stay under the thumb as the number grows.
  hours: { minWidth: 88, flexShrink: 1 },
  tiles: { gap: space.xs },
});
