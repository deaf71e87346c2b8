import { listRecords } from '../../store/records';
import type { Client } from '../client';
import type { Mirror } from '../mirrors/mirror';
import { CLIP_NAME_PREFIX, clipFileName, fetchClip } from './clips';

/** Keeps on the phone the clip of each voice reminder that this member can see, so that it plays offline. */
export function createClipMirror(client: Client): Mirror {
  const { files } = client.services;

  async function removeClipsExcept(paths: string[]): Promise<void> {
    const needed = new Set(paths.map(clipFileName));
    const unneeded = (await files.list()).filter(
      (name) => name.startsWith(CLIP_NAME_PREFIX) && !needed.has(name),
    );
    await Promise.all(unneeded.map((name) => files.remove(name)));
  }

  return {
    async update() {
      const reminders = listRecords(client.store.getState().confirmed, 'reminders');
      const paths = reminders.flatMap((reminder) => reminder.audioPath ?? []);
      await removeClipsExcept(paths);
      // Every download must have ended before a sign-out clears the folder, even if one fails early.
      await Promise.allSettled(paths.map((path) => fetchClip(client, path)));
    },
    clear: () => removeClipsExcept([]),
  };
}
