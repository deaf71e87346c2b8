import type { PointEntry } from '@duckrow/domain/competitions/competitions';
import { isStanding } from '@duckrow/domain/competitions/point-entries';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row, type RowProps } from '../../../components/design/Row';
import { Text } from '../../../components/design/Text';
import { WaitingPill } from '../../../components/feedback/WaitingPill';
import { useIsWaiting, useRecord } from '../../../hooks/useRecords';
import { dotted } from '../../../i18n/formats';
import { useFormats } from '../../../providers/FormatsProvider';
import { colors } from '../../../theme/colors';

interface Props extends Pick<RowProps, 'leading' | 'onPress'> {
  entry: PointEntry;
  /** What sets the entry apart in its list: whose it is, or which competition it is in. */
  context: string | undefined;
}

/** An entry with who logged it and when. */
export function EntryRow({ entry, context, ...row }: Props): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const isWaiting = useIsWaiting(entry.id);
  const logger = useRecord('members', entry.loggedBy);
  const isWithdrawn = !isStanding(entry);
  return (
    <Row
      {...row}
      title={entry.activityName}
      isStruckThrough={isWithdrawn}
      detail={dotted(
        isWithdrawn && t('race.withdrawn'),
        context,
        logger && t('race.loggedBy', { name: logger.displayName }),
        formats.moment(entry.loggedAt),
        entry.submissionId && t('race.withPhoto'),
      )}
      trailing={
        <>
          <Text variant="section" style={isWithdrawn && styles.withdrawn}>
            {t('common.plusPoints', { points: entry.points })}
          </Text>
          {isWaiting && <WaitingPill />}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ withdrawn: { color: colors.quiet, textDecorationLine: 'line-through' } });
