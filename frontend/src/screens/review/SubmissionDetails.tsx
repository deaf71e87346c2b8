import type { Submission } from '@duckrow/domain/submissions';
import { HOUR, timeBetween } from '@duckrow/domain/time/instants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/design/Avatar';
import { Row } from '../../components/design/Row';
import { Text } from '../../components/design/Text';
import { Notice } from '../../components/feedback/Notice';
import { useRecord } from '../../hooks/useRecords';
import { dotted } from '../../i18n/formats';
import { useFormats } from '../../providers/FormatsProvider';
import { DoneMeans } from '../proof/DoneMeans';
import { EarlierTries } from '../proof/EarlierTries';
import { LargePhoto } from '../proof/LargePhoto';
import { SenderNotice } from '../proof/SenderNotice';
import { VerdictNotice } from '../proof/VerdictNotice';
import { useSubmissionItem } from './useSubmissionItem';

/** A photo and all that bears on its verdict. */
export function SubmissionDetails({ submission }: { submission: Submission }): ReactNode {
  const { takenAt, receivedAt, tryNumber } = submission;
  const { t } = useTranslation();
  const { moment } = useFormats();
  const child = useRecord('members', submission.childId);
  const { title, doneMeans, description, missedDueAt } = useSubmissionItem(submission);
  const wasDelayed = Math.abs(timeBetween(takenAt, receivedAt)) >= HOUR;

  return (
    <>
      <Row
        leading={child && <Avatar color={child.avatarColor} />}
        title={title}
        detail={dotted(
          child?.displayName,
          moment(takenAt),
          tryNumber > 1 && t('proof.tryNumber', { number: tryNumber }),
        )}
      />
      <VerdictNotice submission={submission} />
      <LargePhoto path={submission.photoPath} title={title} />
      {description ? <Text>{description}</Text> : null}
      {submission.repeatsPhoto && <Notice tone="amber" icon="copy" message={t('review.samePhoto')} />}
      {missedDueAt && (
        <Notice tone="amber" icon="alarm" message={t('review.late', { due: moment(missedDueAt) })} />
      )}
      {wasDelayed && (
        <Notice
          icon="time"
          message={t('review.bothTimes', { taken: moment(takenAt), arrived: moment(receivedAt) })}
        />
      )}
      <SenderNotice submission={submission} />
      <DoneMeans text={doneMeans} />
      <EarlierTries submission={submission} />
    </>
  );
}
