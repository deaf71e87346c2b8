import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import type { KeptFiles } from '../kept-files';

declare global {
  interface FormData {
    /** React Native reads the part from disk as it sends it. */
    append(name: string, file: { uri: string; name: string; type: string }): void;
  }
}

const folder = new Directory(Paths.document, 'media');

function keptFile(name: string): File {
  return new File(folder, name);
}

function deleteIfThere(file: File): void {
  if (file.exists) file.delete();
}

async function keep(temporaryUri: string, name: string): Promise<number> {
  folder.create({ idempotent: true });
  await new File(temporaryUri).move(keptFile(name), { overwrite: true });
  return keptFile(name).size;
}

export const keptFiles: KeptFiles = {
  keep,

  async download(url, headers, name) {
    // Android writes straight to the destination, so a broken download would leave half a file there.
    const temporary = new File(Paths.cache, randomUUID());
    try {
      await File.downloadFileAsync(url, temporary, { headers });
      await keep(temporary.uri, name);
    } finally {
      deleteIfThere(temporary);
    }
  },

  uriOf: (name) => keptFile(name).uri,

  async toForm(name) {
    const form = new FormData();
    // Android refuses a part without a type. The server judges a file by its content.
    form.append('file', { uri: keptFile(name).uri, name, type: 'application/octet-stream' });
    return form;
  },

  list: async () => (folder.exists ? folder.list().map(({ name }) => name) : []),
  remove: async (name) => deleteIfThere(keptFile(name)),

  async clearImageCache() {
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },
};
