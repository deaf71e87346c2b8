import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useChildren } from '../../hooks/useRecords';
import { Segments } from './Segments';

interface Props {
  /** Null stands for all the children. */
  childId: string | null;
  onChange: (childId: string | null) => void;
  offersAll?: boolean;
}

/** Narrows a list to one child. Nothing in a family with fewer than two. */
export function ChildFilter({ childId, onChange, offersAll = true }: Props): ReactNode {
  const { t } = useTranslation();
  const children = useChildren().map((child) => ({ value: child.id, label: child.displayName }));
  if (children.length < 2) return null;
  const options = offersAll ? [{ value: null, label: t('common.all') }, ...children] : children;
  return <Segments options={options} value={childId} onChange={onChange} />;
}
