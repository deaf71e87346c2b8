export interface PickedImage {
  uri: string;
  width: number;
  height: number;
}

export type Resize = { width: number } | { height: number };

/** Each call that can be cancelled resolves to null when it is. */
export interface Camera {
  requestPermission: () => Promise<boolean>;
  take: () => Promise<PickedImage | null>;
  pickFromGallery: () => Promise<PickedImage | null>;
  /** The picture that was being taken when Android closed the app to free memory. */
  recoverInterrupted: () => Promise<PickedImage | null>;
  /** Writes the image again as a JPEG without metadata, and resolves to the temporary file. */
  toJpeg: (uri: string, resize: Resize | null) => Promise<string>;
}
