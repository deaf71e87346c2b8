import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/design/Card';
import { Section } from '../../components/design/Section';
import { useChildren, useMembers } from '../../hooks/useRecords';
import { ChildRow } from './ChildRow';
import { FirstSteps } from './FirstSteps';
import { TodaySections } from './TodaySections';
import { WaitingPhotosCard } from './WaitingPhotosCard';
import { useTodayOf } from './useTodayOf';

export function ParentHome(): ReactNode {
  const { t } = useTranslation();
  const children = useChildren();
  const today = useTodayOf(useMembers());
  return (
    <>
      <WaitingPhotosCard />
      <FirstSteps />
      {children.length > 0 && (
        <Section title={t('home.children')}>
          <Card hasRows>
            {children.map((child) => (
              <ChildRow key={child.id} child={child} />
            ))}
          </Card>
        </Section>
      )}
      <TodaySections today={today} />
    </>
  );
}
