import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../../components/design/Chip';
import { STARTER_JOBS, STARTER_NAMES, type StarterName } from '../../../features/jobs/starter-jobs';
import { space } from '../../../theme/layout';
import type { JobEditor } from './useJobEditor';

const STARTER_FIELDS = ['icon', 'weekday', 'dueTime', 'warnHours'] as const;

/** Ideas for a job that has no title yet. One fills in whatever the parent has not set already. */
export function StarterChips({ editor }: { editor: JobEditor }): ReactNode {
  const { control } = editor;
  const { t } = useTranslation();
  const { dirtyFields } = useFormState({ control });
  const title = useWatch({ control, name: 'title' });
  if (title !== '') return null;

  function fillIn(name: StarterName): void {
    editor.setValue('title', t(`jobs.starters.${name}`), { shouldDirty: true, shouldValidate: true });
    for (const field of STARTER_FIELDS) {
      if (!dirtyFields[field]) editor.setValue(field, STARTER_JOBS[name][field]);
    }
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.toCardEdges}
      contentContainerStyle={styles.chips}
    >
      {STARTER_NAMES.map((name) => (
        <Chip
          key={name}
          icon={STARTER_JOBS[name].icon}
          label={t(`jobs.starters.${name}`)}
          onPress={() => fillIn(name)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  toCardEdges: { marginHorizontal: -space.lg },
  chips: { gap: space.sm, paddingHorizontal: space.lg },
});
