import { SCHOOL_WEEKDAYS } from '@duckrow/domain/timetable';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChildFilter } from '../../components/design/ChildFilter';
import { Screen } from '../../components/design/Screen';
import { EmptyState } from '../../components/feedback/EmptyState';
import { NoChildrenYet } from '../../components/feedback/NoChildrenYet';
import { Notice } from '../../components/feedback/Notice';
import { ZoneNotice } from '../../components/feedback/ZoneNotice';
import { useChildren, useRecord, useRecords } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/stack';
import { useIsParent, useMe } from '../../providers/membership-context';
import { NoPeriodsNotice } from '../periods/NoPeriodsNotice';
import { SchoolDayCard } from './SchoolDayCard';

export function TimetableScreen({ route, navigation }: ScreenProps<'Timetable'>): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const isParent = useIsParent();
  const children = useChildren();
  const hasPeriods = useRecords('termPeriods').length > 0;
  const linkedDay = useRecord('timetableDays', route.params?.dayId);
  const [pickedId, setPickedId] = useState(route.params?.childId ?? null);
  const chosenId = pickedId ?? linkedDay?.childId;
  const child = isParent ? (children.find(({ id }) => id === chosenId) ?? children[0]) : me;
  const days = useRecords('timetableDays').filter(({ childId }) => childId === child?.id);

  if (!child) {
    return (
      <Screen title={t('timetable.title')}>
        <NoChildrenYet />
      </Screen>
    );
  }

  if (!isParent && days.every(({ items }) => items.length === 0)) {
    return (
      <Screen title={t('timetable.title')}>
        <EmptyState message={t('timetable.empty')} />
      </Screen>
    );
  }

  return (
    <Screen title={t('timetable.title')}>
      {isParent && <ChildFilter childId={child.id} offersAll={false} onChange={setPickedId} />}
      {SCHOOL_WEEKDAYS.map((weekday) => {
        const day = days.find((each) => each.weekday === weekday);
        const edit = (): void =>
          navigation.navigate('TimetableEditor', { childId: child.id, weekday, id: day?.id });
        return (
          <SchoolDayCard
            key={weekday}
            weekday={weekday}
            day={day}
            isHighlighted={day !== undefined && day === linkedDay}
            onPress={isParent ? edit : undefined}
          />
        );
      })}
      {hasPeriods && <Notice message={t('timetable.termOnly')} />}
      {!hasPeriods && isParent && <NoPeriodsNotice message={t('timetable.noPeriods')} />}
      <ZoneNotice />
    </Screen>
  );
}
