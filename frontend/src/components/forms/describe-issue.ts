import { isErrorCode } from '@duckrow/domain/errors';
import type { TFunction } from 'i18next';
import type { z } from 'zod';

/** Says what is wrong with a field, in words for the person who is filling it in. */
export function describeIssue(issue: z.core.$ZodRawIssue, t: TFunction): string {
  if (issue.input === '' || issue.input === null || issue.input === undefined) return t('problems.required');

  switch (issue.code) {
    case 'too_small': {
      const count = Number(issue.minimum);
      if (issue.origin === 'string') return t('problems.tooShort', { count });
      return t(issue.origin === 'array' ? 'problems.tooFew' : 'problems.tooLow', { limit: count });
    }
    case 'too_big': {
      const count = Number(issue.maximum);
      if (issue.origin === 'string') return t('problems.tooLong', { count });
      return t(issue.origin === 'array' ? 'problems.tooMany' : 'problems.tooHigh', { limit: count });
    }
    case 'invalid_type':
      return t(['number', 'int'].includes(issue.expected) ? 'problems.notWholeNumber' : 'problems.invalid');
    case 'invalid_format':
      return t(issue.format === 'email' ? 'problems.notEmail' : 'problems.invalid');
    case 'custom': {
      const code: unknown = issue.params?.code;
      return isErrorCode(code) ? t(`errors.${code}`) : t('problems.invalid');
    }
    default:
      return t('problems.invalid');
  }
}
