import type { ViewStyle } from 'react-native';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radius = { field: 16, card: 22, sheet: 28, pill: 999 };

export const TOUCH_TARGET = 48;

export const SOFT_SHADOW = '0 2px 8px rgba(42, 38, 36, 0.06)';

/** The page's gutter, and a centred column on tablets. */
export const column: ViewStyle = {
  width: '100%',
  maxWidth: 640,
  alignSelf: 'center',
  paddingHorizontal: space.lg,
};

/** Turns a drawing that points one way round, for a right-to-left layout. */
export const MIRRORED = { transform: [{ scaleX: -1 }] };
