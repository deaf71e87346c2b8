import { copyFileSync, existsSync, mkdirSync, readdirSync, renameSync, rmSync } from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import { drizzle } from 'drizzle-orm/better-sqlite3';
import { DATABASE_FILE, MEDIA_FOLDER } from './config/data-folder';
import type { Db } from './db/connection';
import { thumbnailName } from './modules/media/media.folder';
import { findUpload } from './modules/media/media.repository';
import { media, type Upload } from './modules/media/media.table';
import { pushQueue } from './modules/push/push.table';
import { feedEpoch } from './modules/sync/sync.table';

type NamedUpload = Pick<Upload, 'id' | 'familyId' | 'kind'>;

/** Copies the database as it is at one instant, and returns the uploads that the copy names. */
function copyDatabase(live: Db, file: string): NamedUpload[] {
  rmSync(file, { force: true });
  live.$client.prepare('VACUUM INTO ?').run(file);

  const copy = drizzle(new Database(file));
  // A restored server gives every phone a fresh copy, and repeats no push.
  copy.delete(feedEpoch).run();
  copy.delete(pushQueue).run();
  const uploads = copy.select({ id: media.id, familyId: media.familyId, kind: media.kind }).from(media).all();
  copy.$client.close();
  return uploads;
}

/** False if the file has gone. */
function copyOnce(source: string, target: string): boolean {
  if (existsSync(target)) return true;
  mkdirSync(path.dirname(target), { recursive: true });
  try {
    copyFileSync(source, target);
    return true;
  } catch (error) {
    if (existsSync(source)) throw error;
    return false;
  }
}

/** Returns the uploads whose files were not there to copy. */
function copyUploads(uploads: NamedUpload[], dataFolder: string, target: string): NamedUpload[] {
  const missing = new Set<NamedUpload>();
  for (const upload of uploads) {
    const names = upload.kind === 'photo' ? [upload.id, thumbnailName(upload.id)] : [upload.id];
    for (const name of names) {
      const file = path.join(MEDIA_FOLDER, upload.familyId, name);
      if (!copyOnce(path.join(dataFolder, file), path.join(target, file))) missing.add(upload);
    }
  }
  return [...missing];
}

/**
 * Copies a data folder, which a server may be using, into a new one.
 * Returns the names of any uploads whose files the data folder itself has lost.
 */
export function backUp(dataFolder: string, target: string): string[] {
  const liveFile = path.join(dataFolder, DATABASE_FILE);
  if (!existsSync(liveFile)) throw new Error(`There is no database at ${liveFile}. Check DATA_DIR.`);
  mkdirSync(target, { recursive: true, mode: 0o700 });
  if (readdirSync(target).length > 0) throw new Error(`${target} is not empty. Name a new folder.`);

  const live = drizzle(new Database(liveFile, { readonly: true }));
  const unfinishedFile = path.join(target, `${DATABASE_FILE}.unfinished`);
  const wasDeletedMeanwhile = (upload: NamedUpload): boolean => !findUpload(live, upload.id);

  // A photo can be deleted before its turn comes. A newer copy of the database then no longer names it.
  let missing: NamedUpload[];
  do {
    missing = copyUploads(copyDatabase(live, unfinishedFile), dataFolder, target);
  } while (missing.some(wasDeletedMeanwhile));
  live.$client.close();

  // The database gets its name last, so that an interrupted backup cannot pass for a whole one.
  renameSync(unfinishedFile, path.join(target, DATABASE_FILE));
  return missing.map((upload) => upload.id);
}
