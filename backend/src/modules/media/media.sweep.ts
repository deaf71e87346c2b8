import { statSync } from 'node:fs';
import { readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { addTime, DAY, MINUTE } from '@duckrow/domain/time/instants';
import type { Context } from '../../context';
import type { Dependencies } from '../../runtime';
import { findFamily } from '../families/families.repository';
import { thumbnailName } from './media.folder';
import { deleteUpload, listUnattachedBefore, listUploadNames } from './media.repository';

/** A phone that still needs a swept upload sends it again. */
export function sweepUnattachedUploads(context: Context): void {
  for (const upload of listUnattachedBefore(context.db, addTime(context.now, -DAY)))
    deleteUpload(context, upload);
}

/** An upload is written before its row, so a new file may be about to get one. */
function isAbandoned(file: string): boolean {
  const stats = statSync(file, { throwIfNoEntry: false });
  return stats !== undefined && Date.now() - stats.mtimeMs > 10 * MINUTE;
}

async function sweepFamilyFolder({ db, mediaFolder }: Dependencies, familyId: string): Promise<void> {
  if (!findFamily(db, familyId)) return mediaFolder.removeFamily(familyId);

  const folder = mediaFolder.folderOf(familyId);
  const onDisk = await readdir(folder);
  const named = new Set(listUploadNames(db, familyId).flatMap((name) => [name, thumbnailName(name)]));
  const strays = onDisk.filter((name) => !named.has(name)).map((name) => path.join(folder, name));
  for (const file of strays.filter(isAbandoned)) await rm(file, { force: true });
}

/** Deletes the files that no row names, which a crash during an upload or a deletion leaves behind. */
export async function sweepStrayFiles(dependencies: Dependencies): Promise<void> {
  const { mediaFolder, logger } = dependencies;
  for (const familyId of mediaFolder.listFamilyIds()) {
    await sweepFamilyFolder(dependencies, familyId).catch((error: unknown) =>
      logger.error({ err: error, familyId }, 'Sweeping a media folder failed'),
    );
  }
}
