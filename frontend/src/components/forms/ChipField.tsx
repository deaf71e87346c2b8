import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Chip } from '../design/Chip';
import { Inline } from '../design/Inline';
import type { Option } from '../design/Segments';
import { Field } from './Field';
import { useChoice, type ChoiceProps } from './useChoice';

interface Props<Values extends FieldValues> extends ChoiceProps<Values, string | number> {
  options: Option<string | number>[];
}

export function ChipField<Values extends FieldValues>({ options, ...field }: Props<Values>): ReactNode {
  const { role, isChosen, choose, error } = useChoice<Values, string | number>(field);
  return (
    <Field label={field.label} hint={field.hint} error={error}>
      <Inline>
        {options.map(({ value, label }) => (
          <Chip
            key={value}
            role={role}
            label={label}
            isChosen={isChosen(value)}
            onPress={() => choose(value)}
          />
        ))}
      </Inline>
    </Field>
  );
}
