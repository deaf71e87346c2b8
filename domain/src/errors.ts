import { accountErrors } from './accounts';
import { competitionErrors } from './competitions/competitions';
import { deadlineErrors } from './deadlines';
import { familyErrors } from './families';
import { jobErrors } from './jobs/jobs';
import { mediaErrors } from './media';
import { memberErrors } from './members';
import { periodErrors } from './periods';
import { reminderErrors } from './reminders';
import { submissionErrors } from './submissions';
import { taskErrors } from './tasks';
import { timetableErrors } from './timetable';

/** Every code that the API answers with, and its message for developers. The app translates the code. */
export const ERROR_MESSAGES = {
  invalid: 'The request is not valid.',
  'date-out-of-range': 'A date must lie between the years 1900 and 2199.',
  'unknown-time-zone': 'That is not an IANA time zone.',
  'signed-out': 'Sign in first.',
  forbidden: 'You have no right to this.',
  'not-found': 'There is no such thing.',
  'body-too-large': 'A JSON body can be at most 100 kB.',
  'too-fast': 'Too many tries. Wait, then try again.',
  'disk-full': 'The server has no room left. Nothing was saved.',
  'server-fault': 'The server failed.',
  ...accountErrors,
  ...competitionErrors,
  ...deadlineErrors,
  ...familyErrors,
  ...jobErrors,
  ...mediaErrors,
  ...memberErrors,
  ...periodErrors,
  ...reminderErrors,
  ...submissionErrors,
  ...taskErrors,
  ...timetableErrors,
};

export type ErrorCode = keyof typeof ERROR_MESSAGES;

export function isErrorCode(code: unknown): code is ErrorCode {
  return typeof code === 'string' && Object.hasOwn(ERROR_MESSAGES, code);
}
