/** Something on the device that follows the family's records, such as its scheduled notifications. */
export interface Mirror {
  /** Makes the device match the store. `isReopening` is true when the app has just been opened or woken. */
  update: (isReopening: boolean) => Promise<void>;
  /** Takes the family's data off the device. */
  clear: () => Promise<void>;
}
