import { existsSync, mkdirSync } from 'node:fs';
import path from 'node:path';
import { openDatabase, type Db } from '../db/connection';
import { MediaFolder } from '../modules/media/media.folder';

export const DATABASE_FILE = 'duckrow.db';
export const MEDIA_FOLDER = 'media';

/** Opens all that the server stores, making the folder if it is new. */
export function openDataFolder(folder: string): { db: Db; mediaFolder: MediaFolder } {
  const databaseFile = path.join(folder, DATABASE_FILE);
  const mediaFolder = new MediaFolder(path.join(folder, MEDIA_FOLDER));
  mkdirSync(mediaFolder.root, { recursive: true, mode: 0o700 });

  // A new database names no photo, so the sweep would delete them all.
  if (!existsSync(databaseFile) && mediaFolder.listFamilyIds().length > 0) {
    throw new Error(
      `${folder} holds photos but no ${DATABASE_FILE}. Restore it, or choose another DATA_DIR.`,
    );
  }
  return { db: openDatabase(databaseFile), mediaFolder };
}
