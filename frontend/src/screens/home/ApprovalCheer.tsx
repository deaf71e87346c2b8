import { sortBy } from '@duckrow/domain/lists';
import type { Submission } from '@duckrow/domain/submissions';
import { addTime, WEEK } from '@duckrow/domain/time/instants';
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/design/Button';
import { Card } from '../../components/design/Card';
import { Thumbnail } from '../../components/design/Photo';
import { Pill } from '../../components/design/Pill';
import { Row } from '../../components/design/Row';
import { Text } from '../../components/design/Text';
import { Confetti } from '../../components/scenes/Confetti';
import { useAction } from '../../hooks/useAction';
import { useAppState } from '../../hooks/useAppState';
import { useRecords } from '../../hooks/useRecords';
import { useNow } from '../../hooks/useTime';
import { useClient } from '../../providers/client-context';
import { tones } from '../../theme/colors';
import { space } from '../../theme/layout';
import { useRemark } from '../proof/useRemark';
import { useSubmissionItem } from '../review/useSubmissionItem';

const MOST_SHOWN = 3;

function ApprovedRow({ submission }: { submission: Submission }): ReactNode {
  const { title, reward } = useSubmissionItem(submission);
  const remark = useRemark(submission);
  return (
    <Row
      leading={<Thumbnail path={submission.photoPath} />}
      title={title}
      detail={remark}
      trailing={reward !== undefined && <Pill icon="gift" tone="gold" label={reward} />}
    />
  );
}

/** Celebrates the past week's approvals, until the child has said that they saw them. */
export function ApprovalCheer(): ReactNode {
  const { t } = useTranslation();
  const client = useClient();
  const isFocused = useIsFocused();
  const aWeekAgo = addTime(useNow(), -WEEK);
  const seenIds = useAppState((state) => state.notes.celebratedApprovalIds);
  const recent = useRecords('submissions').filter(
    ({ status, reviewedAt }) => status === 'approved' && reviewedAt && reviewedAt > aWeekAgo,
  );
  const unseen = sortBy(
    recent.filter(({ id }) => !seenIds.includes(id)),
    ({ reviewedAt }) => reviewedAt ?? '',
  );
  const dismiss = useAction(() => client.note({ celebratedApprovalIds: recent.map(({ id }) => id) }));
  if (unseen.length === 0) return null;

  return (
    <Card accent="gold" style={styles.card}>
      {isFocused && <Confetti />}
      <Text variant="heading" role="heading" color={tones.purple.ink} isCentred>
        {t('home.cheer')}
      </Text>
      {unseen.slice(-MOST_SHOWN).map((submission) => (
        <ApprovedRow key={submission.id} submission={submission} />
      ))}
      <Button tone="gold" icon="happy" label={t('home.cheerBack')} onPress={dismiss.run} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.xs, overflow: 'hidden' } });
