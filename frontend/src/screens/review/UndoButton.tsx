import { isWithinUndoTime, type Submission } from '@duckrow/domain/submissions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/design/Button';
import { useAction } from '../../hooks/useAction';
import { useNow } from '../../hooks/useTime';
import { useClient } from '../../providers/client-context';
import { useIsParent } from '../../providers/membership-context';

interface Props {
  submission: Submission;
  onUndone?: () => void;
}

/** Puts a verdict back in the queue. It shows only to parents, and only while that is still allowed. */
export function UndoButton({ submission, onUndone }: Props): ReactNode {
  const { t } = useTranslation();
  const client = useClient();
  const isParent = useIsParent();
  const now = useNow();
  const undo = useAction(async () => {
    await client.writeNow({ method: 'POST', url: `/submissions/${submission.id}/undo` });
    onUndone?.();
  });

  if (!isParent || !isWithinUndoTime(submission, now)) return null;
  return (
    <Button look="link" icon="arrow-undo" label={t('review.undo')} onPress={undo.run} isBusy={undo.isBusy} />
  );
}
