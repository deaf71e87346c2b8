/** Photos and clips in a folder that the system never purges. They go by name, since the folder's path can change. */
export interface KeptFiles {
  /** Moves a temporary file in, and resolves to its size in bytes. */
  keep: (temporaryUri: string, name: string) => Promise<number>;
  /** Leaves no file behind unless the whole of it arrived. */
  download: (url: string, headers: Record<string, string>, name: string) => Promise<void>;
  uriOf: (name: string) => string;
  /** A multipart body with the file in its `file` field. */
  toForm: (name: string) => Promise<FormData>;
  list: () => Promise<string[]>;
  /** Does nothing if there is no such file. */
  remove: (name: string) => Promise<void>;
  /** Forgets the server's photos that were cached for display. */
  clearImageCache: () => Promise<void>;
}
