import type { Direction, LayoutDirection } from '@duckrow/frontend/src/services/layout-direction';
import { useSyncExternalStore, type ReactNode } from 'react';
import { View } from 'react-native';
import { Listeners } from '../stand-ins/listeners';

// A phone reads a Text's 'left' as the start of the line and takes its direction from the layout. A browser has to be told.
const TEXT_AS_ON_A_PHONE = `
  [dir=auto] { direction: inherit; unicode-bidi: isolate }
  [dir=rtl] :is(div, h1)[style*="text-align: left"] { text-align: right !important }`;

document.head.append(Object.assign(document.createElement('style'), { textContent: TEXT_AS_ON_A_PHONE }));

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
