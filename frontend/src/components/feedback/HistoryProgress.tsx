import type { ReactNode } from 'react';
import type { History } from '../../hooks/useHistory';
import { FailureNotice } from './FailureNotice';
import { Spinner } from './Spinner';

/** The foot of a paged list. */
export function HistoryProgress({ history }: { history: History<unknown> }): ReactNode {
  return history.isLoading ? <Spinner /> : <FailureNotice error={history.error} onRetry={history.loadMore} />;
}
