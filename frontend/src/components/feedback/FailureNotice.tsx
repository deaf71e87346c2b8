import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { codeOf } from '../../api/failure';
import { Notice } from './Notice';

const WORTH_RETRYING = ['unreachable', 'timed-out', 'server-fault'];

/** Says why something failed, and offers another go where that could help. Nothing while there is no error. */
export function FailureNotice({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  const code = codeOf(error);
  const message = t(`errors.${code}`);

  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(message);
  }, [error, message]);

  if (!error) return null;
  const retry = WORTH_RETRYING.includes(code) ? { label: t('common.retry'), onPress: onRetry } : undefined;
  return <Notice tone="red" icon="alert-circle" message={message} action={retry} />;
}
