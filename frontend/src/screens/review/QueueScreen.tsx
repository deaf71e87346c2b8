import type { Submission } from '@duckrow/domain/submissions';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/design/Card';
import { ListScreen } from '../../components/design/ListScreen';
import { Thumbnail } from '../../components/design/Photo';
import { Row } from '../../components/design/Row';
import { EmptyState } from '../../components/feedback/EmptyState';
import { useRecord } from '../../hooks/useRecords';
import { dotted } from '../../i18n/formats';
import { useFormats } from '../../providers/FormatsProvider';
import { useReviewQueue } from './useReviewQueue';
import { useSubmissionItem } from './useSubmissionItem';

function WaitingPhoto({ submission }: { submission: Submission }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const navigation = useNavigation();
  const child = useRecord('members', submission.childId);
  const { title } = useSubmissionItem(submission);
  return (
    <Card hasRows>
      <Row
        leading={<Thumbnail path={submission.photoPath} />}
        title={title}
        detail={dotted(
          child?.displayName,
          t(`review.kind.${submission.kind}`),
          formats.moment(submission.takenAt),
        )}
        onPress={() => navigation.navigate('Review', { id: submission.id })}
      />
    </Card>
  );
}

export function QueueScreen(): ReactNode {
  const { t } = useTranslation();
  const queue = useReviewQueue();
  return (
    <ListScreen
      title={t('review.queue')}
      items={queue}
      keyOf={(submission) => submission.id}
      renderItem={(submission) => <WaitingPhoto submission={submission} />}
      whenEmpty={<EmptyState message={t('review.allDone')} />}
    />
  );
}
