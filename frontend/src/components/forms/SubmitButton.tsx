import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '../design/Button';
import { FailureNotice } from '../feedback/FailureNotice';

interface Props extends Omit<ButtonProps, 'onPress' | 'isBusy'> {
  form: { submit: () => void; isBusy: boolean; failure: unknown };
}

/** A form's main button, under the reason why its last press failed. */
export function SubmitButton({ form, ...button }: Props): ReactNode {
  return (
    <>
      <FailureNotice error={form.failure} onRetry={form.submit} />
      <Button {...button} onPress={form.submit} isBusy={form.isBusy} />
    </>
  );
}
