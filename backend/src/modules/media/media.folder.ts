import { rmSync } from 'node:fs';
import { mkdir, open, writeFile } from 'node:fs/promises';
import path from 'node:path';

export interface StoredFile {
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

  /** Resolves once the files would survive a power cut. */
  async save(familyId: string, files: StoredFile[]): Promise<void> {
    const folder = this.folderOf(familyId);
    const isNewFolder = await mkdir(folder, { recursive: true });
    await Promise.all(
      files.map(({ name, bytes }) => writeFile(path.join(folder, name), bytes, { flush: true })),
    );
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
