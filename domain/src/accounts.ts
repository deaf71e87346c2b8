import { z } from 'zod';
import { codeField } from './fields';
import { HOUR } from './time/instants';
import { plainForm } from './typed-text';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
export const SIGN_IN_CODE_LENGTH = 8;
export const SIGN_IN_CODE_MINUTES = 15;

/** After signing in by code. An offer that was skipped must not wait for whoever picks the phone up next week. */
export const TIME_TO_RESET_PASSWORD = HOUR;

export const accountErrors = {
  'last-parent': 'No other parent is left, so this would delete the family.',
  'wrong-credentials': 'The e-mail address or the password is wrong.',
  'email-taken': 'An account with this e-mail address exists already.',
  'wrong-password': 'The current password is wrong.',
  'no-password': 'An account without an e-mail address signs in by code and has no password.',
};

export const emailField = z
  .string()
  .overwrite(plainForm)
  .toLowerCase()
  .max(254)
  .pipe(z.email({ pattern: z.regexes.unicodeEmail }));

// Keyboards differ in how they write an accented letter, a space or a digit; the password must match on all of them.
const typedPassword = z.string().normalize('NFKC').max(MAX_PASSWORD_LENGTH);
const chosenPassword = typedPassword.min(MIN_PASSWORD_LENGTH);

export const signUpSchema = z.object({ email: emailField, password: chosenPassword });
export const signInSchema = z.object({ email: emailField, password: typedPassword.min(1) });
export const codeSignInSchema = z.object({ code: codeField });
export const passwordChangeSchema = z.object({
  /** Not needed just after signing in by code. */
  currentPassword: typedPassword.min(1).optional(),
  newPassword: chosenPassword,
});

export type Credentials = z.output<typeof signUpSchema>;
export type PasswordChange = z.output<typeof passwordChangeSchema>;

export interface SessionGrant {
  token: string;
}

/** The answer of `POST /auth/code`. */
export interface CodeSessionGrant extends SessionGrant {
  /** Whether this device may now, once, set a new password without the old one. */
  mayResetPassword: boolean;
}

/** `keepFamily` is for a caller who has confirmed only their own deletion. */
export const deletionQuerySchema = z.object({ keepFamily: z.stringbool().default(false) });
