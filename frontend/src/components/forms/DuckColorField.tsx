import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { duckColors } from '../../theme/colors';
import { Avatar } from '../design/Avatar';
import { Field, useField, type FieldProps } from './Field';
import { PictureChoices } from './PictureChoices';

const COLOR_NAMES = ['yellow', 'pink', 'blue', 'purple', 'green', 'orange', 'teal', 'brown'] as const;

export function DuckColorField<Values extends FieldValues>(field: FieldProps<Values, string>): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useField<Values, string>(field);
  const options = COLOR_NAMES.map((name) => ({
    value: duckColors[name],
    label: t(`colors.${name}`),
    picture: <Avatar color={duckColors[name]} />,
  }));
  return (
    <Field label={field.label}>
      <PictureChoices options={options} value={value} onChange={onChange} />
    </Field>
  );
}
