import { PRESET_OFFSETS_MIN } from '@duckrow/domain/deadlines';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/design/Chip';
import { Inline } from '../../components/design/Inline';
import { Field, useField, type FieldProps } from '../../components/forms/Field';
import { toggled } from '../../components/forms/toggled';
import type { DeadlineDraft } from '../../features/deadlines/deadline-form';
import { describeOffset } from '../../features/deadlines/offsets';
import { CustomOffsetSheet } from './CustomOffsetSheet';

type Offsets = DeadlineDraft['offsetsMin'];

/** The preset reminders and any custom ones, of which several can be chosen. */
export function OffsetsField(field: FieldProps<DeadlineDraft, Offsets>): ReactNode {
  const { t } = useTranslation();
  const { value, onChange, error } = useField<DeadlineDraft, Offsets>(field);
  const [isAdding, setIsAdding] = useState(false);
  const chosen = value.map(Number);
  const offered = [...new Set([...PRESET_OFFSETS_MIN, ...chosen])];

  return (
    <Field label={field.label} hint={field.hint} error={error}>
      <Inline>
        {offered.map((offsetMin) => (
          <Chip
            key={offsetMin}
            role="checkbox"
            label={describeOffset(offsetMin, t)}
            isChosen={chosen.includes(offsetMin)}
            onPress={() => onChange(toggled(chosen, offsetMin))}
          />
        ))}
        <Chip icon="add" label={t('deadlineAlerts.custom')} onPress={() => setIsAdding(true)} />
      </Inline>
      {isAdding && (
        <CustomOffsetSheet
          onAdd={(offsetMin) => onChange([...chosen, offsetMin])}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Field>
  );
}
