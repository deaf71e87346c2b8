import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeletion } from '../../hooks/useDeletion';
import { Menu } from './Menu';

interface Props {
  deletion: Parameters<typeof useDeletion>[0];
  onEdit: () => void;
}

/** The header control of a record that can only be edited or deleted. */
export function EditOrDeleteMenu({ deletion, onEdit }: Props): ReactNode {
  const { t } = useTranslation();
  const remove = useDeletion(deletion);
  return (
    <Menu
      label={t('common.more')}
      items={[
        { label: t('common.edit'), icon: 'pencil', tone: 'blue', onPress: onEdit },
        { label: t('common.delete'), icon: 'trash', tone: 'red', onPress: remove.run },
      ]}
    />
  );
}
