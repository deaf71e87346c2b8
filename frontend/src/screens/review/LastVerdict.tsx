import type { Submission } from '@duckrow/domain/submissions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/design/Text';
import { colors } from '../../theme/colors';
import { radius, space } from '../../theme/layout';
import { UndoButton } from './UndoButton';
import { useSubmissionItem } from './useSubmissionItem';

/** The verdict that was just given, above the next photo, with the way to take it back. */
export function LastVerdict({
  submission,
  onUndone,
}: {
  submission: Submission;
  onUndone: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { title } = useSubmissionItem(submission);
  if (submission.status === 'pending') return null;
  return (
    <View style={styles.bar}>
      <Text variant="support" aria-live="polite" numberOfLines={2} style={styles.words}>
        {t(`review.last.${submission.status}`, { title })}
      </Text>
      <UndoButton submission={submission} onUndone={onUndone} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: space.lg,
    borderRadius: radius.field,
    backgroundColor: colors.track,
  },
  words: { flex: 1 },
});
