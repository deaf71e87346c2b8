import type { ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathByValue,
  type FieldValues,
  type RefCallBack,
} from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { tones } from '../../theme/colors';
import { space } from '../../theme/layout';
import { Text } from '../design/Text';

/** What ties an input to the field of a form that holds a `Value`. */
export interface FieldProps<Values extends FieldValues, Value> {
  control: Control<Values, unknown, unknown>;
  name: FieldPathByValue<Values, Value> & FieldPath<Values>;
  label: string;
  hint?: string;
}

interface FieldState<Value> {
  value: Value;
  onChange: (value: Value) => void;
  inputRef: RefCallBack;
  error: string | undefined;
}

export function useField<Values extends FieldValues, Value>({
  control,
  name,
}: FieldProps<Values, Value>): FieldState<Value> {
  const { field, fieldState } = useController({ control, name });
  return {
    value: field.value,
    onChange: field.onChange,
    inputRef: field.ref,
    error: fieldState.error?.message,
  };
}

interface Props {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** The label above an input, and its hint or error below. */
export function Field({ label, hint, error, children }: Props): ReactNode {
  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <Text variant="label" role="alert" color={tones.red.ink}>
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="support">{hint}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: space.sm } });
