import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useOneAtATime } from '../../hooks/useOneAtATime';
import { hideMessage, showProblem } from '../feedback/toasts';
import { describeIssue } from './describe-issue';

export interface FormSetup<Typed extends FieldValues, Checked> {
  schema: z.ZodType<Checked, Typed>;
  defaultValues: DefaultValues<NoInfer<Typed>>;
  onSubmit: (values: Checked, typed: Typed) => Promise<void>;
}

export interface CheckedForm<Typed extends FieldValues, Checked> extends UseFormReturn<
  Typed,
  unknown,
  Checked
> {
  submit: () => void;
  isBusy: boolean;
  /** Why the last submit failed, for a `FailureNotice`. What was typed stays. */
  failure: unknown;
}

/** A form that is checked by the schema that the server uses, with its errors in the member's language. */
export function useCheckedForm<Typed extends FieldValues, Checked>({
  schema,
  defaultValues,
  onSubmit,
}: FormSetup<Typed, Checked>): CheckedForm<Typed, Checked> {
  const { t } = useTranslation();
  const [failure, setFailure] = useState<unknown>(null);
  const form = useForm<Typed, unknown, Checked>({
    defaultValues,
    resolver: zodResolver(schema, { error: (issue) => describeIssue(issue, t) }),
  });

  const submitIfValid = form.handleSubmit(
    (values) => onSubmit(values, form.getValues()),
    // The field at fault may be scrolled out of sight.
    () => showProblem(t('problems.checkForm')),
  );

  const { run, isBusy } = useOneAtATime(() => {
    setFailure(null);
    hideMessage();
    return submitIfValid();
  }, setFailure);

  return { ...form, submit: run, failure, isBusy };
}
