import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeletion, type Deletion } from '../../hooks/useDeletion';
import { IconButton } from '../design/IconButton';

/** The bin in an editor's header. */
export function DeleteButton(record: Deletion): ReactNode {
  const { t } = useTranslation();
  const deletion = useDeletion(record);
  return (
    <IconButton
      icon="trash-outline"
      label={t('common.delete')}
      isBusy={deletion.isBusy}
      onPress={deletion.run}
    />
  );
}
