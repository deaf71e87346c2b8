import type { Competition } from '@duckrow/domain/competitions/competitions';
import { endDateOf } from '@duckrow/domain/competitions/end-dates';
import { daysBetween } from '@duckrow/domain/time/dates';
import { dateAt } from '@duckrow/domain/time/zones';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Inline } from '../../components/design/Inline';
import { Pill } from '../../components/design/Pill';
import { WaitingPill } from '../../components/feedback/WaitingPill';
import { stageOf } from '../../features/competitions/stages';
import { useIsWaiting } from '../../hooks/useRecords';
import { useNow, useToday } from '../../hooks/useTime';
import { dotted } from '../../i18n/formats';
import { useFormats } from '../../providers/FormatsProvider';
import { useFamily } from '../../providers/membership-context';
import { describeGoal } from './wording';

function useTiming(competition: Competition): string {
  const { createdAt, finishedAt } = competition;
  const { t } = useTranslation();
  const formats = useFormats();
  const { timezone } = useFamily();
  const today = useToday();
  const stage = stageOf(competition, useNow());
  const endDate = endDateOf(competition, timezone);

  if (finishedAt) return t('competitions.finishedOn', { day: formats.nearDay(dateAt(finishedAt, timezone)) });
  if (stage === 'awaitingResult') return t('race.awaitingResult');
  if (!endDate) return t('competitions.startedOn', { day: formats.nearDay(dateAt(createdAt, timezone)) });
  if (endDate === today) return t('competitions.endsToday');
  return dotted(
    t('competitions.daysLeft', { count: daysBetween(today, endDate) }),
    formats.date(endDate, 'shortDay'),
  );
}

/** How a competition is won, and where it stands in time. */
export function TermPills({ competition }: { competition: Competition }): ReactNode {
  const { t } = useTranslation();
  const timing = useTiming(competition);
  const isWaiting = useIsWaiting(competition.id);
  return (
    <Inline>
      <Pill
        icon={competition.mode === 'firstTo' ? 'flag' : 'podium'}
        tone="amber"
        label={describeGoal(competition, t)}
      />
      <Pill icon="calendar" tone="plain" label={timing} />
      {isWaiting && <WaitingPill />}
    </Inline>
  );
}
