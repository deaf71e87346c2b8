import { bearerHeader, mediaUrl } from '../../api/api';
import { Failure } from '../../api/failure';
import type { Playback } from '../../services/audio';
import type { Client } from '../client';
import { keptFileName } from './kept-path';

export const CLIP_NAME_PREFIX = 'clip-';

/** What a clip's file is called on this phone, whether it waits to be uploaded or comes from the server. */
export function clipFileName(path: string): string {
  return keptFileName(path) ?? CLIP_NAME_PREFIX + path;
}

/** Resolves to the clip's file, downloading it if this phone does not have it yet. */
export async function fetchClip({ services, store }: Client, path: string): Promise<string> {
  const { files, server } = services;
  const name = clipFileName(path);
  if ((await files.list()).includes(name)) return files.uriOf(name);
  if (keptFileName(path)) throw new Failure('file-lost');

  const { session, isOffline } = store.getState();
  if (isOffline) throw new Failure('unreachable');
  await files.download(mediaUrl(server, path), bearerHeader(session?.token ?? null), name).catch(() => {
    throw new Failure('unreachable');
  });
  return files.uriOf(name);
}

interface Handlers {
  onFinish: () => void;
  onFailure: (error: unknown) => void;
}

/** Plays a clip. It can be stopped at once, even while the clip is still downloading. */
export function playClip(client: Client, path: string, { onFinish, onFailure }: Handlers): Playback {
  let isStopped = false;
  const playback = fetchClip(client, path)
    .then((uri) => (isStopped ? null : client.services.audio.play(uri, onFinish)))
    .catch((error: unknown) => {
      if (!isStopped) onFailure(error);
      return null;
    });

  return {
    stop: () => {
      isStopped = true;
      void playback.then((started) => started?.stop());
    },
  };
}
