import type { Activity } from '@duckrow/domain/competitions/competitions';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/design/Card';
import { IconWell } from '../../components/design/IconWell';
import { Row } from '../../components/design/Row';
import { SwitchRow } from '../../components/design/SwitchRow';
import { Text } from '../../components/design/Text';
import { Sheet } from '../../components/feedback/Sheet';
import { useRecords } from '../../hooks/useRecords';
import type { PointsChoice } from './usePointsChoice';

export function PointsRow({ open, chosen, choose }: PointsChoice): ReactNode {
  const { t } = useTranslation();
  const competitions = useRecords('competitions');
  const [isPicking, setIsPicking] = useState(false);

  function competitionNameOf(activity: Activity): string | undefined {
    return competitions.find((competition) => competition.id === activity.competitionId)?.name;
  }

  function pick(activity: Activity): void {
    choose(activity);
    setIsPicking(false);
  }

  return (
    <>
      <SwitchRow
        leading={<IconWell icon="trophy" tone="amber" />}
        title={
          chosen
            ? t('review.alsoLogActivity', { name: chosen.name, points: chosen.points })
            : t('review.alsoLog')
        }
        detail={chosen && competitionNameOf(chosen)}
        isOn={chosen !== undefined}
        onChange={(isOn) => (isOn ? setIsPicking(true) : choose(undefined))}
      />
      {isPicking && (
        <Sheet title={t('review.whichActivity')} onClose={() => setIsPicking(false)}>
          <Card hasRows>
            {open.map((activity) => (
              <Row
                key={activity.competitionId + activity.id}
                title={activity.name}
                detail={competitionNameOf(activity)}
                trailing={
                  <Text variant="section">{t('common.plusPoints', { points: activity.points })}</Text>
                }
                onPress={() => pick(activity)}
              />
            ))}
          </Card>
        </Sheet>
      )}
    </>
  );
}
