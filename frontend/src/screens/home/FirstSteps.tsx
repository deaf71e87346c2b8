import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/design/Card';
import { IconWell } from '../../components/design/IconWell';
import { Row } from '../../components/design/Row';
import { Section } from '../../components/design/Section';
import { useChildren, useRecords } from '../../hooks/useRecords';

const STEPS = {
  children: { screen: 'ChildEditor', icon: 'person-add', tone: 'rose' },
  terms: { screen: 'Periods', icon: 'calendar', tone: 'green' },
  task: { screen: 'TaskEditor', icon: 'gift', tone: 'gold' },
  job: { screen: 'JobEditor', icon: 'repeat', tone: 'blue' },
} as const;

/** Prompts for a new family, until it has set its first task or job. */
export function FirstSteps(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasChildren = useChildren().length > 0;
  const choreCount = useRecords('tasks').length + useRecords('jobs').length;
  if (choreCount > 0) return null;

  const steps: (keyof typeof STEPS)[] = hasChildren ? ['task', 'job'] : ['children', 'terms'];
  return (
    <Section title={t('home.firstSteps.title')}>
      <Card hasRows accent="rose">
        {steps.map((step) => (
          <Row
            key={step}
            leading={<IconWell icon={STEPS[step].icon} tone={STEPS[step].tone} />}
            title={t(`home.firstSteps.${step}.title`)}
            detail={t(`home.firstSteps.${step}.detail`)}
            onPress={() => navigation.navigate(STEPS[step].screen)}
          />
        ))}
      </Card>
    </Section>
  );
}
