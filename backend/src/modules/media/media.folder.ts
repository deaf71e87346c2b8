import { readdirSync, rmSync } from 'node:fs';
import { mkdir, open, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { idField } from '@duckrow/domain/fields';

interface StoredFile {
  name: string;
  bytes: Buffer;
}

export function thumbnailName(name: string): string {
  return `thumb-${name}`;
}

async function flushFolder(folder: string): Promise<void> {
  // Windows cannot flush a folder, and keeps a new file's name without being asked.
  if (process.platform === 'win32') return;
  const handle = await open(folder);
  await handle.sync().finally(() => handle.close());
}

/** The photos and clips on disk, in a folder for each family. */
export class MediaFolder {
  readonly root: string;

  constructor(root: string) {
    this.root = path.resolve(root);
  }

  folderOf(familyId: string): string {
    return path.join(this.root, familyId);
  }

  /** The families that have a folder. Anything else here, such as `lost+found`, is not the server's. */
  listFamilyIds(): string[] {
    return readdirSync(this.root).filter((name) => idField.safeParse(name).success);
  }

  /** Resolves once the files would survive a power cut. */
  async save(familyId: string, files: StoredFile[]): Promise<void> {
    const folder = this.folderOf(familyId);
    const isNewFolder = await mkdir(folder, { recursive: true });
    // One at a time, so that none is still being written when a failure is cleaned up.
    for (const { name, bytes } of files) await writeFile(path.join(folder, name), bytes, { flush: true });
    await flushFolder(folder);
    if (isNewFolder) await flushFolder(this.root);
  }

  remove(familyId: string, name: string): void {
    for (const file of [name, thumbnailName(name)])
      rmSync(path.join(this.folderOf(familyId), file), { force: true });
  }

  removeFamily(familyId: string): void {
    rmSync(this.folderOf(familyId), { recursive: true, force: true });
  }
}
