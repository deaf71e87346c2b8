import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from '../../../components/design/Icon';
import { IconButton } from '../../../components/design/IconButton';
import { Inline } from '../../../components/design/Inline';
import { MAX_TEXT_SCALE, Text } from '../../../components/design/Text';
import { useField } from '../../../components/forms/Field';
import { TextBox } from '../../../components/forms/TextBox';
import type { CompetitionForm } from '../../../features/competitions/competition-form';
import { tones } from '../../../theme/colors';
import { space } from '../../../theme/layout';

const POINTS_WIDTH = 88;

interface Props {
  control: Control<CompetitionForm, unknown, unknown>;
  index: number;
  onRemove: () => void;
}

/** One activity's name and points on a line, with what is wrong with either below. */
export function ActivityInputs({ control, index, onRemove }: Props): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const number = index + 1;
  const nameLabel = t('competitionEditor.activity', { number });
  const pointsLabel = t('competitionEditor.activityPoints', { number });
  const { inputRef: nameRef, ...name } = useField<CompetitionForm, string>({
    control,
    name: `activities.${index}.name`,
    label: nameLabel,
  });
  const { inputRef: pointsRef, ...points } = useField<CompetitionForm, string | number>({
    control,
    name: `activities.${index}.points`,
    label: pointsLabel,
  });
  const error = name.error ?? points.error;

  return (
    <View style={styles.activity}>
      <Inline style={styles.inputs}>
        <View style={styles.name}>
          <TextBox
            ref={nameRef}
            label={nameLabel}
            placeholder={t('competitionEditor.activityExample')}
            value={name.value}
            onChange={name.onChange}
            isWrong={name.error !== undefined}
          />
        </View>
        <Inline>
          <View style={{ width: POINTS_WIDTH * Math.min(Math.max(fontScale, 1), MAX_TEXT_SCALE) }}>
            <TextBox
              ref={pointsRef}
              kind="number"
              label={pointsLabel}
              value={String(points.value)}
              onChange={points.onChange}
              isWrong={points.error !== undefined}
              accessory={
                <View style={styles.star}>
                  <Icon name="star" size={16} color={tones.gold.solid} />
                </View>
              }
            />
          </View>
          <IconButton
            icon="close"
            label={t('competitionEditor.removeActivity', { number })}
            onPress={onRemove}
          />
        </Inline>
      </Inline>
      {error !== undefined && (
        <Text variant="label" role="alert" color={tones.red.ink}>
          {error}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  activity: { gap: space.xs, marginBottom: space.sm },
  // On a narrow screen the points drop below their name, and must stay closer to it than to the next.
  inputs: { rowGap: space.xs },
  name: { flexGrow: 1, flexBasis: 136 },
  star: { paddingEnd: 10 },
});
