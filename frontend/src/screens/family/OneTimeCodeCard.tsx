import type { OneTimeCode } from '@duckrow/domain/families';
import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { FailureNotice } from '../../components/feedback/FailureNotice';
import { Spinner } from '../../components/feedback/Spinner';
import { useClient } from '../../providers/client-context';
import { CodeCard } from './CodeCard';

interface Props {
  /** The route that makes the code. */
  url: string;
  help: string;
  isInvite?: boolean;
}

/** Makes a single-use code as it appears, since the server cannot show an earlier one again. */
export function OneTimeCodeCard({ url, ...card }: Props): ReactNode {
  const { api } = useClient();
  const { mutate, data, error } = useMutation({
    mutationFn: () => api<OneTimeCode>({ method: 'POST', url }),
  });
  useEffect(() => mutate(), [mutate, url]);

  if (error) return <FailureNotice error={error} onRetry={mutate} />;
  if (!data) return <Spinner />;
  return <CodeCard {...card} {...data} renewal={{ run: mutate, isBusy: false }} />;
}
