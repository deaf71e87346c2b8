import type { Routes } from './stack';

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {
      Tabs: Routes['Tabs'];
    }
  }
}
