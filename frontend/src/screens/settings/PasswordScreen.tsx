import { MIN_PASSWORD_LENGTH, passwordChangeSchema } from '@duckrow/domain/accounts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/design/Card';
import { Screen } from '../../components/design/Screen';
import { Notice } from '../../components/feedback/Notice';
import { showSuccess } from '../../components/feedback/toasts';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { TextField } from '../../components/forms/TextField';
import { useEditor } from '../../components/forms/useEditor';
import { changePassword } from '../../features/family/change-password';
import { useAppState } from '../../hooks/useAppState';
import { useClient } from '../../providers/client-context';
import { selectMayResetPassword } from '../../store/store';

export function PasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const client = useClient();
  const needsCurrent = !useAppState(selectMayResetPassword);
  const editor = useEditor({
    schema: passwordChangeSchema,
    defaultValues: { currentPassword: needsCurrent ? '' : undefined, newPassword: '' },
    onSave: async (change) => {
      await changePassword(client, change);
      showSuccess(t('password.changed'));
    },
  });

  return (
    <Screen title={t('password.change')} footer={<SubmitButton form={editor} label={t('common.save')} />}>
      <Card>
        {needsCurrent && (
          <TextField
            control={editor.control}
            name="currentPassword"
            kind="password"
            label={t('password.current')}
            onSubmit={() => editor.setFocus('newPassword')}
          />
        )}
        <TextField
          control={editor.control}
          name="newPassword"
          kind="newPassword"
          label={t('password.new')}
          hint={t('problems.tooShort', { count: MIN_PASSWORD_LENGTH })}
          onSubmit={editor.submit}
        />
      </Card>
      <Notice message={t('password.signsOutOthers')} />
    </Screen>
  );
}
