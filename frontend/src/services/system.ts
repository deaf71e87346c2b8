export type Unsubscribe = () => void;

/** The small things that the operating system tells the app or does for it. */
export interface System {
  newId: () => string;
  /** Language codes such as `de`, most wanted first. */
  preferredLanguages: () => string[];
  timeZone: () => string;
  uses24HourClock: () => boolean;
  /** False when the system has started the app in the background. */
  isActive: () => boolean;
  /** The app has come to the front (true) or left it (false). */
  onActiveChange: (handler: (isActive: boolean) => void) => Unsubscribe;
  onConnectionChange: (handler: (isConnected: boolean) => void) => Unsubscribe;
  /** Takes Android's back button for as long as the handler is subscribed. */
  onBackPress: (handler: () => void) => Unsubscribe;
  tapHaptic: () => void;
  share: (text: string) => Promise<void>;
  openSettings: () => Promise<void>;
  restart: () => Promise<void>;
}
