import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeletion, type Deletion } from '../../hooks/useDeletion';
import { Menu, type MenuItem } from './Menu';

interface Props {
  deletion: Deletion;
  onEdit: () => void;
  /** Further actions, between the two. */
  others?: MenuItem[];
}

/** The header control of a record that can be changed. */
export function EditOrDeleteMenu({ deletion, onEdit, others = [] }: Props): ReactNode {
  const { t } = useTranslation();
  const remove = useDeletion(deletion);
  return (
    <Menu
      label={t('common.more')}
      isBusy={remove.isBusy}
      items={[
        { label: t('common.edit'), icon: 'pencil', tone: 'blue', onPress: onEdit },
        ...others,
        { label: t('common.delete'), icon: 'trash', tone: 'red', onPress: remove.run },
      ]}
    />
  );
}
