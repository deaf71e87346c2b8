import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/design/Card';
import { Section } from '../../components/design/Section';

interface Props {
  title: string;
  rows: ReactElement[];
  /** "See all", unless something else is given. */
  linkLabel?: string;
  onSeeAll: () => void;
}

/** One of Home's lists. Nothing when it has no rows. */
export function RowsSection({ title, rows, linkLabel, onSeeAll }: Props): ReactNode {
  const { t } = useTranslation();
  if (rows.length === 0) return null;
  return (
    <Section title={title} link={{ label: linkLabel ?? t('common.seeAll'), onPress: onSeeAll }}>
      <Card hasRows>{rows}</Card>
    </Section>
  );
}
