import type { Direction, LayoutDirection } from '@duckrow/frontend/src/services/layout-direction';
import { useSyncExternalStore, type ReactNode } from 'react';
import { View } from 'react-native';
import { Listeners } from '../stand-ins/listeners';

const changes = new Listeners();
let current: Direction = 'ltr';

export const browserDirection: LayoutDirection = {
  apply: async (direction) => {
    current = direction;
    document.documentElement.dir = direction;
    changes.tell();
  },
};

/** React Native for the web resolves start and end by the nearest `dir`. */
export function DirectionRoot({ children }: { children: ReactNode }): ReactNode {
  const webProps = { dir: useSyncExternalStore(changes.add, () => current) };
  return (
    <View {...webProps} style={{ flex: 1 }}>
      {children}
    </View>
  );
}
