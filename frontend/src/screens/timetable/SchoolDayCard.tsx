import { DEFAULT_BAG_TIME, type TimetableDay } from '@duckrow/domain/timetable';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/design/Card';
import { Row } from '../../components/design/Row';
import { WaitingPill } from '../../components/feedback/WaitingPill';
import { useIsWaiting } from '../../hooks/useRecords';
import { useFormats } from '../../providers/FormatsProvider';
import { space } from '../../theme/layout';
import { BagItems } from './BagItems';
import { useBagTimeLabel } from './useBagTimeLabel';

interface Props {
  weekday: number;
  day: TimetableDay | undefined;
  isHighlighted: boolean;
  onPress?: () => void;
}

export function SchoolDayCard({ weekday, day, isHighlighted, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const isWaiting = useIsWaiting(day?.id);
  const timeLabel = useBagTimeLabel(day?.remindAt ?? DEFAULT_BAG_TIME);
  const items = day?.items ?? [];
  const hasItems = items.length > 0;
  return (
    <Card hasRows accent={isHighlighted ? 'rose' : undefined}>
      <View style={hasItems && styles.packed}>
        <Row
          title={formats.weekday(weekday)}
          detail={hasItems ? timeLabel : t('timetable.nothingToPack')}
          trailing={isWaiting && <WaitingPill />}
          onPress={onPress}
        />
        <BagItems items={items} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ packed: { paddingBottom: space.md } });
