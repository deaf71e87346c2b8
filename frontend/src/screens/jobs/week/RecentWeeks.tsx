import type { Job, JobWeek } from '@duckrow/domain/jobs/jobs';
import { recentWeeks, type Rota } from '@duckrow/domain/jobs/rota';
import type { PlainDate } from '@duckrow/domain/time/dates';
import { dateAt } from '@duckrow/domain/time/zones';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Card } from '../../../components/design/Card';
import { Section } from '../../../components/design/Section';
import { Text } from '../../../components/design/Text';
import { Touchable } from '../../../components/design/Touchable';
import { useRecord } from '../../../hooks/useRecords';
import { useNow } from '../../../hooks/useTime';
import { dotted } from '../../../i18n/formats';
import { useFormats } from '../../../providers/FormatsProvider';
import { useFamily } from '../../../providers/membership-context';
import { colors, tones } from '../../../theme/colors';
import { radius, space } from '../../../theme/layout';
import { WeekMark } from '../WeekMark';
import { useWeekLook } from '../useWeekLook';

/** The narrowest screen, at ordinary text size, on which four tiles hold their words. */
const FOUR_ACROSS = 320;

interface TileProps {
  week: JobWeek;
  namesChild: boolean;
  isShown: boolean;
  onPress: () => void;
}

function WeekTile({ week, namesChild, isShown, onPress }: TileProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const { timezone } = useFamily();
  const lookOf = useWeekLook();
  const child = useRecord('members', namesChild ? week.childId : null);
  const date = useFormats().date(dateAt(week.dueAt, timezone), 'shortDay');
  const look = lookOf(week);

  return (
    <Touchable
      aria-label={dotted(date, child?.displayName, look.label)}
      role="radio"
      aria-checked={isShown}
      onPress={onPress}
      style={[styles.tile, width / fontScale < FOUR_ACROSS && styles.wide, isShown && styles.shown]}
    >
      <WeekMark look={look} size={30} />
      <Text variant="label" isCentred>
        {date}
      </Text>
      <Text variant="pill" color={tones[look.tone].ink} isCentred>
        {look.label}
      </Text>
      {child && (
        <Text variant="pill" color={colors.quiet} numberOfLines={1}>
          {child.displayName}
        </Text>
      )}
    </Touchable>
  );
}

interface Props {
  rota: Rota;
  job: Job;
  shownWeek: PlainDate;
  onOpenWeek: (weekOf: PlainDate) => void;
}

/** A job's last eight weeks, each of which opens. Nothing while there is no other week to open. */
export function RecentWeeks({ rota, job, shownWeek, onOpenWeek }: Props): ReactNode {
  const { t } = useTranslation();
  const weeks = recentWeeks(rota, job, useNow());
  if (weeks.every((week) => week.weekOf === shownWeek)) return null;

  const hasSeveralChildren = new Set(weeks.map((week) => week.childId)).size > 1;
  return (
    <Section title={t('jobs.recentWeeks')}>
      <Card style={styles.grid}>
        {weeks.map((week) => (
          <WeekTile
            key={week.id}
            week={week}
            namesChild={hasSeveralChildren}
            isShown={week.weekOf === shownWeek}
            onPress={() => onOpenWeek(week.weekOf)}
          />
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 0,
    paddingHorizontal: space.sm,
    paddingVertical: space.sm,
  },
  tile: {
    width: '25%',
    alignItems: 'center',
    gap: 2,
    paddingVertical: space.sm,
    borderRadius: radius.field,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  wide: { width: '50%' },
  shown: { borderColor: tones.purple.solid },
});
