import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Field, useField, type FieldProps } from './Field';
import { TextBox, type TextBoxOptions } from './TextBox';

type Typed = string | number | null | undefined;

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  ...options
}: FieldProps<Values, Typed> & TextBoxOptions): ReactNode {
  const { value, onChange, inputRef, error } = useField<Values, Typed>({ control, name, label });
  return (
    <Field label={label} hint={hint} error={error}>
      <TextBox
        {...options}
        ref={inputRef}
        label={label}
        value={String(value ?? '')}
        onChange={onChange}
        isWrong={error !== undefined}
      />
    </Field>
  );
}
