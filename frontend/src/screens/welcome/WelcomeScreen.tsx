import { MIN_PASSWORD_LENGTH, signInSchema, signUpSchema } from '@duckrow/domain/accounts';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/design/Button';
import { Card } from '../../components/design/Card';
import { Screen } from '../../components/design/Screen';
import { Segments } from '../../components/design/Segments';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { TextField } from '../../components/forms/TextField';
import { useCheckedForm } from '../../components/forms/useCheckedForm';
import { signIn, signUp } from '../../features/session/enter';
import type { ScreenProps } from '../../navigation/stack';
import { useClient } from '../../providers/client-context';
import { StrandedWritesNotice } from './StrandedWritesNotice';
import { WelcomeScene } from './WelcomeScene';

const MODES = ['signIn', 'signUp'] as const;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactNode {
  const { t } = useTranslation();
  const client = useClient();
  const [mode, setMode] = useState<(typeof MODES)[number]>('signIn');
  const isNew = mode === 'signUp';
  const form = useCheckedForm({
    schema: isNew ? signUpSchema : signInSchema,
    defaultValues: { email: '', password: '' },
    onSubmit: (credentials) => (isNew ? signUp(client, credentials) : signIn(client, credentials)),
  });

  return (
    <Screen scene={<WelcomeScene title={t('welcome.name')} tagline={t('welcome.tagline')} />}>
      <StrandedWritesNotice />
      <Segments
        options={MODES.map((value) => ({ value, label: t(`welcome.${value}`) }))}
        value={mode}
        onChange={setMode}
      />
      <Card>
        <TextField
          control={form.control}
          name="email"
          kind="email"
          label={t('welcome.email')}
          onSubmit={() => form.setFocus('password')}
        />
        <TextField
          control={form.control}
          name="password"
          kind={isNew ? 'newPassword' : 'password'}
          label={t('welcome.password')}
          hint={isNew ? t('problems.tooShort', { count: MIN_PASSWORD_LENGTH }) : undefined}
          onSubmit={form.submit}
        />
      </Card>
      <SubmitButton form={form} label={t(`welcome.${mode}`)} />
      <Button label={t('welcome.haveCode')} look="link" onPress={() => navigation.navigate('CodeSignIn')} />
    </Screen>
  );
}
