import type { Bag } from '@duckrow/domain/timetable';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/design/Card';
import { Section } from '../../components/design/Section';
import { Text } from '../../components/design/Text';
import { useRecord } from '../../hooks/useRecords';
import { dotted } from '../../i18n/formats';
import { useFormats } from '../../providers/FormatsProvider';
import { useIsParent } from '../../providers/membership-context';
import { BagItems } from '../timetable/BagItems';

function PackingList({ bag: { day } }: { bag: Bag }): ReactNode {
  const formats = useFormats();
  const isParent = useIsParent();
  const child = useRecord('members', day.childId);
  return (
    <>
      <Text variant="name">{dotted(isParent && child?.displayName, formats.weekday(day.weekday))}</Text>
      <BagItems items={day.items} />
    </>
  );
}

export function BagSection({ bags, onSeeAll }: { bags: Bag[]; onSeeAll: () => void }): ReactNode {
  const { t } = useTranslation();
  if (bags.length === 0) return null;
  return (
    <Section title={t('home.bag')} link={{ label: t('common.seeAll'), onPress: onSeeAll }}>
      <Card>
        {bags.map((bag) => (
          <PackingList key={bag.day.id} bag={bag} />
        ))}
      </Card>
    </Section>
  );
}
