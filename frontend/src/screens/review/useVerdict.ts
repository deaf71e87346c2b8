import type { Activity } from '@duckrow/domain/competitions/competitions';
import { wouldWin } from '@duckrow/domain/competitions/standings';
import type { ApprovalAnswer, Submission, Verdict } from '@duckrow/domain/submissions';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../components/feedback/DialogProvider';
import { showProblem } from '../../components/feedback/toasts';
import { useAction } from '../../hooks/useAction';
import type { Action } from '../../hooks/useOneAtATime';
import { useRecord } from '../../hooks/useRecords';
import { useClient } from '../../providers/client-context';

type Comment = string | null | undefined;

/** The two verdicts on a photo, each of which takes a comment. `activity` is logged with an approval. */
export function useVerdict(
  submission: Submission,
  activity: Activity | undefined,
  onDecided: () => void,
): Record<Verdict, Action<Comment>> {
  const { t } = useTranslation();
  const client = useClient();
  const confirm = useConfirm();
  const competition = useRecord('competitions', activity?.competitionId);
  const { system } = client.services;
  const url = `/submissions/${submission.id}`;

  async function isSureOfPoints(): Promise<boolean> {
    if (
      !activity ||
      !competition ||
      !wouldWin(competition, { memberId: submission.childId, points: activity.points })
    )
      return true;
    return confirm({
      icon: 'trophy',
      tone: 'amber',
      title: t('review.winningTitle', { title: competition.name }),
      message: t('review.winningMessage'),
      action: t('review.approve'),
    });
  }

  const approved = useAction(async (comment: Comment) => {
    if (!(await isSureOfPoints())) return;
    const points = activity && {
      id: system.newId(),
      competitionId: activity.competitionId,
      activityId: activity.id,
    };
    const { pointsRefusal } = await client.writeNow<ApprovalAnswer>({
      method: 'POST',
      url: `${url}/approve`,
      data: { comment, points },
    });
    system.tapHaptic();
    if (pointsRefusal) showProblem(t('review.pointsNotCounted', { reason: t(`errors.${pointsRefusal}`) }));
    onDecided();
  });

  const declined = useAction(async (comment: Comment) => {
    await client.writeNow({ method: 'POST', url: `${url}/decline`, data: { comment } });
    onDecided();
  });

  return { approved, declined };
}
