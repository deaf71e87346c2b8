import type { Competition } from '@duckrow/domain/competitions/competitions';
import { wouldWin } from '@duckrow/domain/competitions/standings';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/design/Button';
import { useConfirm } from '../../../components/feedback/DialogProvider';
import { showSuccess } from '../../../components/feedback/toasts';
import { useAction } from '../../../hooks/useAction';
import { useClient } from '../../../providers/client-context';
import { LogActivitySheet, type Deed } from './LogActivitySheet';

export function LogActivityButton({ competition }: { competition: Competition }): ReactNode {
  const { t } = useTranslation();
  const { outbox, services } = useClient();
  const confirm = useConfirm();
  const [isChoosing, setIsChoosing] = useState(false);

  function confirmWin(name: string): Promise<boolean> {
    return confirm({
      icon: 'trophy',
      tone: 'amber',
      title: t('race.winningTitle', { name }),
      message: t('review.winningMessage'),
      action: t('race.winningAction'),
    });
  }

  const logging = useAction(async ({ member, activity }: Deed) => {
    const { id: memberId, displayName: name } = member;
    const { id: activityId, points } = activity;
    const isWinning = wouldWin(competition, { memberId, points });
    if (isWinning && !(await confirmWin(name))) return;

    await outbox.add('logPoints', {
      id: services.system.newId(),
      competitionId: competition.id,
      memberId,
      activityId,
      loggedAt: services.clock.now(),
    });
    services.system.tapHaptic();
    if (!isWinning) showSuccess(t('race.logged', { name, points }));
  });

  function choose(deed: Deed): void {
    setIsChoosing(false);
    logging.run(deed);
  }

  return (
    <>
      <Button icon="add" label={t('race.log')} onPress={() => setIsChoosing(true)} />
      {isChoosing && (
        <LogActivitySheet competition={competition} onChoose={choose} onClose={() => setIsChoosing(false)} />
      )}
    </>
  );
}
