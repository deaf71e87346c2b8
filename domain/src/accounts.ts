import { z } from 'zod';
import { plainForm } from './typed-text';

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;

export const accountErrors = {
  'wrong-credentials': 'The e-mail address or the password is wrong.',
  'email-taken': 'An account with this e-mail address exists already.',
};

const emailField = z
  .string()
  .overwrite(plainForm)
  .toLowerCase()
  .max(254)
  .pipe(z.email({ pattern: z.regexes.unicodeEmail }));

// Keyboards differ in how they compose an accented letter; the password must match on all of them.
const typedPassword = z.string().normalize('NFC').max(MAX_PASSWORD_LENGTH);

export const signUpSchema = z.object({ email: emailField, password: typedPassword.min(MIN_PASSWORD_LENGTH) });
export const signInSchema = z.object({ email: emailField, password: typedPassword.min(1) });

export type Credentials = z.output<typeof signUpSchema>;

export interface SessionGrant {
  token: string;
}
