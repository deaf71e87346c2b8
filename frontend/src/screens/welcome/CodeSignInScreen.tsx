import { codeSignInSchema } from '@duckrow/domain/accounts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/design/Card';
import { Screen } from '../../components/design/Screen';
import { EmptyState } from '../../components/feedback/EmptyState';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { TextField } from '../../components/forms/TextField';
import { useCheckedForm } from '../../components/forms/useCheckedForm';
import { signInWithCode } from '../../features/session/enter';
import { useClient } from '../../providers/client-context';

export function CodeSignInScreen(): ReactNode {
  const { t } = useTranslation();
  const client = useClient();
  const form = useCheckedForm({
    schema: codeSignInSchema,
    defaultValues: { code: '' },
    onSubmit: ({ code }) => signInWithCode(client, code),
  });

  return (
    <Screen title={t('welcome.codeTitle')} footer={<SubmitButton form={form} label={t('welcome.signIn')} />}>
      <Card>
        <TextField
          control={form.control}
          name="code"
          kind="code"
          label={t('welcome.code')}
          onSubmit={form.submit}
        />
      </Card>
      <EmptyState message={t('welcome.codeHelp')} />
    </Screen>
  );
}
