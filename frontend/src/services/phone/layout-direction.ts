import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';
import type { LayoutDirection } from '../layout-direction';

const RELOADED_FOR = 'phone:reloaded-for-direction';

export const layoutDirection: LayoutDirection = {
  async apply(direction) {
    const isRightToLeft = direction === 'rtl';
    I18nManager.allowRTL(isRightToLeft);
    I18nManager.forceRTL(isRightToLeft);
    if (I18nManager.isRTL === isRightToLeft) return AsyncStorage.removeItem(RELOADED_FOR);

    // A phone that turns only at its next cold start would otherwise reload for ever.
    if ((await AsyncStorage.getItem(RELOADED_FOR)) === direction) return;
    await AsyncStorage.setItem(RELOADED_FOR, direction);
    await reloadAppAsync('The layout direction has changed');
  },
};
