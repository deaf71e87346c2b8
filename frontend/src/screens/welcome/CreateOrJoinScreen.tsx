import { joinFamilySchema, newFamilySchema } from '@duckrow/domain/families';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Card } from '../../components/design/Card';
import { Screen } from '../../components/design/Screen';
import { Segments } from '../../components/design/Segments';
import { DuckColorField } from '../../components/forms/DuckColorField';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { TextField } from '../../components/forms/TextField';
import { useCheckedForm } from '../../components/forms/useCheckedForm';
import { createFamily, joinFamily } from '../../features/session/enter';
import { useLanguage } from '../../hooks/useLanguage';
import { useClient } from '../../providers/client-context';
import { duckColors } from '../../theme/colors';
import { SignOutButton } from './SignOutButton';
import { WelcomeScene } from './WelcomeScene';

const MODES = ['create', 'join'] as const;

const schema = z.discriminatedUnion('mode', [
  newFamilySchema.omit({ language: true, timezone: true }).extend({ mode: z.literal('create') }),
  joinFamilySchema.omit({ language: true }).extend({ mode: z.literal('join') }),
]);

const BLANK = { mode: MODES[0], name: '', inviteCode: '', displayName: '', avatarColor: duckColors.yellow };

export function CreateOrJoinScreen(): ReactNode {
  const { t } = useTranslation();
  const client = useClient();
  const language = useLanguage();
  const form = useCheckedForm({
    schema,
    defaultValues: BLANK,
    onSubmit: (values) =>
      values.mode === 'create'
        ? createFamily(client, { ...values, language, timezone: client.services.system.timeZone() })
        : joinFamily(client, { ...values, language }),
  });
  const { control } = form;
  const mode = useWatch({ control, name: 'mode' });

  return (
    <Screen
      scene={<WelcomeScene title={t('entry.title')} tagline={t('entry.tagline')} />}
      footer={<SubmitButton form={form} label={t(`entry.${mode}Button`)} />}
    >
      <Segments
        options={MODES.map((value) => ({ value, label: t(`entry.${value}`) }))}
        value={mode}
        onChange={(chosen) => form.setValue('mode', chosen)}
      />
      <Card>
        {mode === 'create' && (
          <TextField
            control={control}
            name="name"
            kind="name"
            label={t('entry.familyName')}
            hint={t('entry.createHint')}
          />
        )}
        {mode === 'join' && (
          <TextField
            control={control}
            name="inviteCode"
            kind="code"
            label={t('entry.inviteCode')}
            hint={t('entry.joinHint')}
          />
        )}
      </Card>
      <Card>
        <TextField control={control} name="displayName" kind="name" label={t('entry.yourName')} />
        <DuckColorField control={control} name="avatarColor" label={t('entry.yourDuck')} />
      </Card>
      <SignOutButton look="link" />
    </Screen>
  );
}
