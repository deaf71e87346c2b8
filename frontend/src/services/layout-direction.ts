export type Direction = 'ltr' | 'rtl';

export interface LayoutDirection {
  /** Mirrors the layout, or sets it back. On a phone a change of direction restarts the app. */
  apply: (direction: Direction) => Promise<void>;
}
