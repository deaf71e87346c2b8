import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { openDatabase, type Db } from '../db/connection';
import { MediaFolder } from '../modules/media/media.folder';

export const DATABASE_FILE = 'duckrow.db';
export const MEDIA_FOLDER = 'media';

/** Opens all that the server stores, making the folder if it is new. */
export function openDataFolder(folder: string): { db: Db; mediaFolder: MediaFolder } {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  return {
    db: openDatabase(path.join(folder, DATABASE_FILE)),
    mediaFolder: new MediaFolder(path.join(folder, MEDIA_FOLDER)),
  };
}
