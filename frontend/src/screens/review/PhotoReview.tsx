import { reviewSchema, type Submission } from '@duckrow/domain/submissions';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/design/Button';
import { Card } from '../../components/design/Card';
import { IconWell } from '../../components/design/IconWell';
import { Inline } from '../../components/design/Inline';
import { Row } from '../../components/design/Row';
import { Screen } from '../../components/design/Screen';
import { Text } from '../../components/design/Text';
import { Sheet } from '../../components/feedback/Sheet';
import { TextField } from '../../components/forms/TextField';
import { useCheckedForm } from '../../components/forms/useCheckedForm';
import { dotted } from '../../i18n/formats';
import { PointsRow } from './PointsRow';
import { QuickComments } from './QuickComments';
import { SubmissionDetails } from './SubmissionDetails';
import { usePointsChoice } from './usePointsChoice';
import { useSubmissionItem } from './useSubmissionItem';
import { useVerdict } from './useVerdict';

interface Props {
  submission: Submission;
  progress: ReactNode;
  lastVerdict: ReactNode;
  /** What to offer in place of the two verdicts when the photo has one already. */
  whenDecided: ReactNode;
  onDecided: () => void;
}

export function PhotoReview({ submission, progress, lastVerdict, whenDecided, onDecided }: Props): ReactNode {
  const { t } = useTranslation();
  const { reward } = useSubmissionItem(submission);
  const points = usePointsChoice(submission);
  const { approved, declined } = useVerdict(submission, points.chosen, onDecided);
  const [isDeclining, setIsDeclining] = useState(false);
  const isOpen = submission.status === 'pending' || approved.isBusy || declined.isBusy;

  function decline(comment: string | null | undefined): void {
    setIsDeclining(false);
    declined.run(comment);
  }

  const form = useCheckedForm({
    schema: reviewSchema,
    defaultValues: { comment: '' },
    onSubmit: async ({ comment }) => (isDeclining ? decline(comment) : approved.run(comment)),
  });
  const commentField = (
    <TextField control={form.control} name="comment" kind="note" label={t('review.comment')} />
  );

  // A tall photo can push the points' switch out of sight, so the footer names them too.
  const verdictButtons = (
    <>
      {points.chosen && (
        <Text variant="support" numberOfLines={1} isCentred>
          {dotted(t('common.plusPoints', { points: points.chosen.points }), points.chosen.name)}
        </Text>
      )}
      <Inline>
        <Button
          grows
          look="outline"
          label={t('review.decline')}
          onPress={() => setIsDeclining(true)}
          isBusy={declined.isBusy}
        />
        <Button
          grows
          tone="green"
          icon="checkmark"
          label={t('review.approve')}
          onPress={form.submit}
          isBusy={approved.isBusy}
        />
      </Inline>
    </>
  );

  return (
    <Screen title={t('review.title')} control={progress} footer={isOpen ? verdictButtons : whenDecided}>
      {lastVerdict}
      <SubmissionDetails submission={submission} />
      {isOpen && (reward !== undefined || points.open.length > 0) && (
        <Card hasRows>
          {reward !== undefined && (
            <Row leading={<IconWell icon="gift" tone="gold" />} title={reward} detail={t('tasks.reward')} />
          )}
          {points.open.length > 0 && <PointsRow {...points} />}
        </Card>
      )}
      {isOpen && !isDeclining && (
        <Card>
          <QuickComments verdict="approved" onChoose={approved.run} />
          {commentField}
        </Card>
      )}
      {isDeclining && (
        <Sheet title={t('review.declineTitle')} onClose={() => setIsDeclining(false)}>
          <QuickComments verdict="declined" onChoose={decline} />
          {commentField}
          <Button label={t('review.decline')} onPress={form.submit} />
        </Sheet>
      )}
    </Screen>
  );
}
