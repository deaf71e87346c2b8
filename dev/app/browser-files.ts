import type { KeptFiles } from '@duckrow/frontend/src/services/kept-files';
import { createStore, del, entries, set } from 'idb-keyval';
import { previewOptions } from './preview-options';

const blobs = createStore(`${previewOptions.phone}-files`, 'blobs');

async function fetchBlob(url: string, headers?: Record<string, string>): Promise<Blob> {
  const response = await fetch(url, { headers });
  if (!response.ok) throw new Error(`The download answered ${response.status}`);
  return response.blob();
}

/** Files in IndexedDB, so that they outlast a reload as a phone's outlast a restart. */
export async function openBrowserFiles(): Promise<KeptFiles> {
  const stored = await entries<string, Blob>(blobs);
  const uris = new Map(stored.map(([name, blob]) => [name, URL.createObjectURL(blob)]));
  const uriOf = (name: string): string => uris.get(name) ?? '';

  async function save(name: string, blob: Blob): Promise<number> {
    await set(name, blob, blobs);
    uris.set(name, URL.createObjectURL(blob));
    return blob.size;
  }

  return {
    uriOf,
    keep: async (temporaryUri, name) => save(name, await fetchBlob(temporaryUri)),
    download: async (url, headers, name) => void (await save(name, await fetchBlob(url, headers))),
    toForm: async (name) => {
      const form = new FormData();
      form.append('file', await fetchBlob(uriOf(name)), name);
      return form;
    },
    list: async () => [...uris.keys()],
    remove: async (name) => {
      await del(name, blobs);
      uris.delete(name);
    },
    // The browser's own cache holds the photos, and a page cannot empty that.
    clearImageCache: async () => undefined,
  };
}
