import type { PointEntry } from '@duckrow/domain/competitions/competitions';
import { isStanding } from '@duckrow/domain/competitions/point-entries';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/design/Avatar';
import { useConfirm } from '../../../components/feedback/DialogProvider';
import { useAction } from '../../../hooks/useAction';
import { useRecord } from '../../../hooks/useRecords';
import { useClient } from '../../../providers/client-context';
import { useMayScore } from '../useMayScore';
import { EntryRow } from './EntryRow';

/** An entry among those of its competition. While that is running, a parent taps it to withdraw it. */
export function RaceEntryRow({ entry }: { entry: PointEntry }): ReactNode {
  const { t } = useTranslation();
  const { outbox } = useClient();
  const confirm = useConfirm();
  const scorer = useRecord('members', entry.memberId);
  const mayWithdraw = useMayScore(entry.competitionId) && isStanding(entry);

  const withdrawal = useAction(async () => {
    const isSure = await confirm({
      icon: 'arrow-undo',
      tone: 'red',
      title: t('race.withdrawTitle', { activity: entry.activityName }),
      message: t('race.withdrawMessage', { name: scorer?.displayName, count: entry.points }),
      action: t('race.withdraw'),
    });
    if (isSure) await outbox.add('withdrawPoints', { id: entry.id });
  });

  return (
    <EntryRow
      entry={entry}
      context={scorer?.displayName}
      leading={scorer && <Avatar color={scorer.avatarColor} size={40} />}
      onPress={mayWithdraw ? withdrawal.run : undefined}
    />
  );
}
