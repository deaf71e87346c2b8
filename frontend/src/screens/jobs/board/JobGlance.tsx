import type { Job } from '@duckrow/domain/jobs/jobs';
import { recentWeeks, type Rota } from '@duckrow/domain/jobs/rota';
import { dateAt } from '@duckrow/domain/time/zones';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Inline } from '../../../components/design/Inline';
import { Text } from '../../../components/design/Text';
import { useNow } from '../../../hooks/useTime';
import { dotted } from '../../../i18n/formats';
import { useFormats } from '../../../providers/FormatsProvider';
import { space } from '../../../theme/layout';
import { WeekMark } from '../WeekMark';
import { useTurnsLine } from '../useTurnsLine';
import { useWeekLook } from '../useWeekLook';

/** Under a job's row: who is next, and its last eight weeks. Nothing while there is neither to tell. */
export function JobGlance({ rota, job }: { rota: Rota; job: Job }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const lookOf = useWeekLook();
  const turns = useTurnsLine(rota, job);
  const weeks = recentWeeks(rota, job, useNow());
  const hasHistory = weeks.length > 1;
  if (!hasHistory && job.childIds.length < 2) return null;

  const spoken = weeks.map((week) =>
    dotted(formats.date(dateAt(week.dueAt, rota.zone), 'day'), lookOf(week).label),
  );
  return (
    <Inline style={styles.glance}>
      <Text variant="support" style={styles.turns}>
        {turns}
      </Text>
      {hasHistory && (
        <View
          accessible
          role="img"
          aria-label={t('jobs.recentWeeksSpoken', { weeks: formats.list(spoken) })}
          style={styles.marks}
        >
          {weeks.map((week) => (
            <WeekMark key={week.id} look={lookOf(week)} size={17} />
          ))}
        </View>
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  glance: { justifyContent: 'space-between', paddingBottom: space.md },
  turns: { flexShrink: 1 },
  marks: { flexDirection: 'row', gap: 2 },
});
