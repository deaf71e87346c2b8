const KEPT_PREFIX = 'kept:';

/** Names of files that wait to be uploaded start with this, which sets them apart from downloaded clips. */
export const UPLOAD_NAME_PREFIX = 'upload-';

/** The path that stands for a file on this phone, in a form or a record, until the server has given it one. */
export function keptPath(fileName: string): string {
  return KEPT_PREFIX + fileName;
}

/** The file that a path stands for, or null if the path is the server's. */
export function keptFileName(path: string): string | null {
  return path.startsWith(KEPT_PREFIX) ? path.slice(KEPT_PREFIX.length) : null;
}
