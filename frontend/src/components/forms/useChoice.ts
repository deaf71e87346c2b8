import type { FieldValues } from 'react-hook-form';
import { useField, type FieldProps } from './Field';
import { toggled } from './toggled';

/** A field that holds one value lets one be chosen; a field that holds a list, several. */
export type ChoiceProps<Values extends FieldValues, Value> = FieldProps<Values, Value | Value[]>;

interface Choice<Value> {
  role: 'checkbox' | 'radio';
  isChosen: (value: Value) => boolean;
  choose: (value: Value) => void;
  error: string | undefined;
}

export function useChoice<Values extends FieldValues, Value>(
  field: ChoiceProps<Values, Value>,
): Choice<Value> {
  const { value: current, onChange, error } = useField<Values, Value | Value[]>(field);
  if (Array.isArray(current)) {
    return {
      role: 'checkbox',
      isChosen: (value) => current.includes(value),
      choose: (value) => onChange(toggled(current, value)),
      error,
    };
  }
  return { role: 'radio', isChosen: (value) => value === current, choose: onChange, error };
}
