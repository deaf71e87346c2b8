import { useCallback, useEffect, useState } from 'react';
import { playClip } from '../../features/media/clips';
import { useClient } from '../../providers/client-context';
import { useOnLeaving } from './useOnLeaving';

export interface ClipPlayer {
  isPlaying: boolean;
  /** Why the last try at playing failed. */
  failure: unknown;
  play: () => void;
  stop: () => void;
}

export function useClipPlayer(path: string | null | undefined): ClipPlayer {
  const client = useClient();
  const [playingPath, setPlayingPath] = useState<string | null>();
  const [failure, setFailure] = useState<unknown>(null);
  const stop = useCallback(() => setPlayingPath(null), []);
  const play = useCallback(() => {
    setFailure(null);
    setPlayingPath(path);
  }, [path]);

  // The clip was replaced or deleted while it played.
  if (playingPath && playingPath !== path) stop();

  useEffect(() => {
    if (!playingPath) return undefined;
    const playback = playClip(client, playingPath, {
      onFinish: stop,
      onFailure: (error) => {
        setFailure(error);
        stop();
      },
    });
    return playback.stop;
  }, [client, playingPath, stop]);

  useOnLeaving(stop);

  return { isPlaying: Boolean(playingPath), failure, play, stop };
}
