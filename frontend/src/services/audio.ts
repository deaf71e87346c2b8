export interface Recording {
  /** Resolves to the temporary file, also when the time limit has stopped the recording already. */
  finish: () => Promise<string>;
}

export interface Playback {
  stop: () => void;
}

export interface Audio {
  requestMicrophone: () => Promise<boolean>;
  record: (maxSeconds: number) => Promise<Recording>;
  play: (uri: string, onFinish: () => void) => Promise<Playback>;
}
