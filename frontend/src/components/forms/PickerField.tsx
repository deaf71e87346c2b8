import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { useLanguage } from '../../hooks/useLanguage';
import { useOtherZoneName } from '../../hooks/useTime';
import { useFormats } from '../../providers/FormatsProvider';
import { useServices } from '../../providers/client-context';
import type { DatePickerProps } from '../../services/date-picker';
import { Icon } from '../design/Icon';
import { Text } from '../design/Text';
import { Touchable } from '../design/Touchable';
import { Field, useField, type FieldProps } from './Field';
import { inputBox } from './input-box';

type Props<Values extends FieldValues> = FieldProps<Values, string> &
  Pick<DatePickerProps, 'mode' | 'minimum' | 'maximum'>;

/** A date (`YYYY-MM-DD`) or a time of day (`HH:mm`), chosen in the system's picker. */
export function PickerField<Values extends FieldValues>({
  mode,
  minimum,
  maximum,
  ...field
}: Props<Values>): ReactNode {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const language = useLanguage();
  const formats = useFormats();
  const zone = useOtherZoneName();
  const { value, onChange, error } = useField<Values, string>(field);
  const [isOpen, setIsOpen] = useState(false);
  const shown = mode === 'date' ? formats.date(value, 'full') : formats.time(value);
  const zoneHint = mode === 'time' && zone ? t('time.inZone', { zone }) : undefined;

  function open(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function pick(picked: string): void {
    setIsOpen(false);
    onChange(picked);
  }

  return (
    <Field label={field.label} hint={field.hint ?? zoneHint} error={error}>
      <Touchable
        aria-label={`${field.label}: ${shown}`}
        onPress={open}
        style={[inputBox.box, styles.box, error !== undefined && inputBox.wrong]}
      >
        <Text style={styles.value}>{shown}</Text>
        <Icon name={mode === 'date' ? 'calendar-outline' : 'time-outline'} />
      </Touchable>
      {isOpen && (
        <DatePicker
          mode={mode}
          value={value}
          minimum={minimum}
          maximum={maximum}
          label={field.label}
          language={language}
          onPick={pick}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ box: { paddingHorizontal: 14 }, value: { flex: 1 } });
