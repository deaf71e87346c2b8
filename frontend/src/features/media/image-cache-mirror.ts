import { listRecords, type Records } from '../../store/records';
import type { Client } from '../client';
import type { Mirror } from '../mirrors/mirror';

function listPhotoPaths(records: Records): string[] {
  return [
    ...listRecords(records, 'submissions').map((submission) => submission.photoPath),
    ...listRecords(records, 'achievements').map((achievement) => achievement.photoPath),
    ...listRecords(records, 'books').map((book) => book.coverPath),
  ];
}

/** A deleted photo must leave every phone, and the image cache can only be emptied whole. */
export function createImageCacheMirror({ services, store }: Client): Mirror {
  let knownPaths: string[] = [];
  return {
    async update() {
      const paths = new Set(listPhotoPaths(store.getState().confirmed));
      if (knownPaths.some((path) => !paths.has(path))) await services.files.clearImageCache();
      knownPaths = [...paths];
    },
    clear: () => services.files.clearImageCache(),
  };
}
