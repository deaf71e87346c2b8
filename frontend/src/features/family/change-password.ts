import type { PasswordChange } from '@duckrow/domain/accounts';
import { codeOf } from '../../api/failure';
import type { Client } from '../client';

export async function changePassword(client: Client, change: PasswordChange): Promise<void> {
  try {
    await client.api({ method: 'POST', url: '/me/password', data: change });
    await client.note({ mayResetPasswordUntil: null });
  } catch (error) {
    // The hour that a sign-in code allows is over, so the form must ask for the old password after all.
    if (codeOf(error) === 'wrong-password') await client.note({ mayResetPasswordUntil: null });
    throw error;
  }
}
