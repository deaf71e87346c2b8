import type { PasswordChange } from '@duckrow/domain/accounts';
import { codeOf } from '../../api/failure';
import type { Client } from '../client';

export async function changePassword({ api, store }: Client, change: PasswordChange): Promise<void> {
  try {
    await api({ method: 'POST', url: '/me/password', data: change });
    store.setState({ mayResetPassword: false });
  } catch (error) {
    // The hour that a sign-in code allows is over, so the form must ask for the old password after all.
    if (codeOf(error) === 'wrong-password') store.setState({ mayResetPassword: false });
    throw error;
  }
}
