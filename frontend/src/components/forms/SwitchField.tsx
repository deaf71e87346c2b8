import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { SwitchRow } from '../design/SwitchRow';
import { useField, type FieldProps } from './Field';

export function SwitchField<Values extends FieldValues>(
  field: FieldProps<Values, boolean | undefined>,
): ReactNode {
  const { value = false, onChange } = useField<Values, boolean | undefined>(field);
  return <SwitchRow title={field.label} detail={field.hint} isOn={value} onChange={onChange} />;
}
