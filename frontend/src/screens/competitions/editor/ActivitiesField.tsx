import { MAX_ACTIVITIES, MAX_ACTIVITY_POINTS } from '@duckrow/domain/competitions/competitions';
import type { ReactNode } from 'react';
import { useFieldArray, useFormState, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/design/Button';
import { Chip } from '../../../components/design/Chip';
import { Inline } from '../../../components/design/Inline';
import { Notice } from '../../../components/feedback/Notice';
import { Field } from '../../../components/forms/Field';
import type { CompetitionForm } from '../../../features/competitions/competition-form';
import { useServices } from '../../../providers/client-context';
import { ActivityInputs } from './ActivityInputs';

const USUAL_POINTS = 5;

const STARTERS = [
  { key: 'tidy', points: 10 },
  { key: 'read', points: 5 },
  { key: 'table', points: 3 },
  { key: 'bag', points: 3 },
  { key: 'homework', points: 10 },
] as const;

export function ActivitiesField({
  control,
}: {
  control: Control<CompetitionForm, unknown, unknown>;
}): ReactNode {
  const { t } = useTranslation();
  const { system } = useServices();
  const { fields, append, remove } = useFieldArray({ control, name: 'activities' });
  const activities = useWatch({ control, name: 'activities' });
  const error = useFormState({ control, name: 'activities' }).errors.activities;
  const starters = STARTERS.map(({ key, points }) => ({
    name: t(`competitionEditor.starters.${key}`),
    points,
  }));
  const unusedStarters = starters.filter((starter) => !activities.some(({ name }) => name === starter.name));

  function add(name: string, points: number): void {
    append({ id: system.newId(), name, points }, { shouldFocus: name === '' });
  }

  return (
    <>
      <Field
        label={t('competitionEditor.activities')}
        hint={t('competitionEditor.activitiesHint', { limit: MAX_ACTIVITY_POINTS })}
        error={error?.root?.message ?? error?.message}
      >
        {fields.map(({ id }, index) => (
          <ActivityInputs key={id} control={control} index={index} onRemove={() => remove(index)} />
        ))}
      </Field>
      {fields.length >= MAX_ACTIVITIES ? (
        <Notice tone="amber" message={t('errors.activity-limit')} />
      ) : (
        <>
          <Inline>
            {unusedStarters.map(({ name, points }) => (
              <Chip key={name} icon="add" label={name} onPress={() => add(name, points)} />
            ))}
          </Inline>
          <Button
            look="soft"
            icon="pencil"
            label={t('competitionEditor.addActivity')}
            onPress={() => add('', USUAL_POINTS)}
          />
        </>
      )}
    </>
  );
}
