import { WEEKDAYS } from '@duckrow/domain/time/dates';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useFormats } from '../../providers/FormatsProvider';
import { space } from '../../theme/layout';
import { Inline } from '../design/Inline';
import { ChoiceTile } from './ChoiceTile';
import { Field } from './Field';
import { useChoice, type ChoiceProps } from './useChoice';

export function WeekdayField<Values extends FieldValues>(field: ChoiceProps<Values, number>): ReactNode {
  const formats = useFormats();
  const { role, isChosen, choose, error } = useChoice<Values, number>(field);
  return (
    <Field label={field.label} hint={field.hint} error={error}>
      <Inline style={{ gap: space.xs }}>
        {WEEKDAYS.map((weekday) => (
          <ChoiceTile
            key={weekday}
            role={role}
            label={formats.weekday(weekday)}
            shortLabel={formats.weekday(weekday, 'short')}
            isChosen={isChosen(weekday)}
            onPress={() => choose(weekday)}
          />
        ))}
      </Inline>
    </Field>
  );
}
