import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../components/feedback/DialogProvider';
import { deleteRecord } from '../features/delete-record';
import { useClient } from '../providers/client-context';
import { useAction } from './useAction';
import type { Action } from './useOneAtATime';

export interface Deletion {
  /** The collection's route, such as `/tasks`. */
  route: string;
  id: string;
  name: string;
  /** What else goes with the record. */
  consequence?: string;
  /** Going back, unless something else is given. */
  onDeleted?: () => void;
}

/** Asks, and then deletes a record, which needs a connection. */
export function useDeletion({ route, id, name, consequence, onDeleted }: Deletion): Action<void> {
  const { t } = useTranslation();
  const client = useClient();
  const confirm = useConfirm();
  const navigation = useNavigation();

  return useAction(async () => {
    const isSure = await confirm({
      icon: 'trash',
      tone: 'red',
      title: t('common.deleteQuestion', { name }),
      message: consequence ?? t('common.deleteWarning'),
      action: t('common.delete'),
    });
    if (!isSure) return;
    await deleteRecord(client, route, id);
    // The user may have moved on while a slow call was under way.
    if (!navigation.isFocused()) return;
    if (onDeleted) onDeleted();
    else navigation.goBack();
  });
}
