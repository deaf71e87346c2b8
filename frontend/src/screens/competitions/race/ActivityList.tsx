import type { Activity } from '@duckrow/domain/competitions/competitions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/design/Card';
import { Pill } from '../../../components/design/Pill';
import { Row } from '../../../components/design/Row';

interface Props {
  activities: Activity[];
  onChoose?: (activity: Activity) => void;
}

export function ActivityList({ activities, onChoose }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Card hasRows>
      {activities.map((activity) => (
        <Row
          key={activity.id}
          title={activity.name}
          trailing={
            <Pill icon="star" tone="gold" label={t('common.plusPoints', { points: activity.points })} />
          }
          onPress={onChoose && (() => onChoose(activity))}
        />
      ))}
    </Card>
  );
}
