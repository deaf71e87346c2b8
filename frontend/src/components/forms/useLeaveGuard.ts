import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../feedback/DialogProvider';

interface LeaveGuard {
  /** Goes back without asking. */
  close: () => void;
  isClosing: boolean;
}

/** Asks before any way back, be it our button, Android's or the swipe, loses unsaved work. */
export function useLeaveGuard(hasUnsavedWork: boolean): LeaveGuard {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const [isClosing, setIsClosing] = useState(false);

  usePreventRemove(hasUnsavedWork && !isClosing, ({ data }) => {
    void confirm({
      icon: 'create',
      tone: 'amber',
      title: t('editor.leaveTitle'),
      message: t('editor.leaveMessage'),
      action: t('editor.leave'),
      cancel: t('editor.stay'),
    }).then((isSure) => isSure && navigation.dispatch(data.action));
  });

  // Going back waits for a render, in which the guard above is lifted.
  useEffect(() => {
    if (isClosing) navigation.goBack();
  }, [isClosing, navigation]);

  return { close: () => setIsClosing(true), isClosing };
}
