import { MAX_CLIP_SECONDS } from '@duckrow/domain/reminders';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { keepForUpload } from '../../features/media/keep';
import { useAction } from '../../hooks/useAction';
import type { Action } from '../../hooks/useOneAtATime';
import { useServices } from '../../providers/client-context';
import type { Recording } from '../../services/audio';
import { useOnLeaving } from './useOnLeaving';

export interface ClipRecorder {
  isRecording: boolean;
  isDenied: boolean;
  /** Resolves to whether the microphone may be used. */
  askForMicrophone: () => Promise<boolean>;
  /** Opens the phone's settings, after which the microphone can be asked for again. */
  openSettings: () => void;
  start: Action<void>;
  finish: Action<void>;
}

/** Records a clip and keeps it on the phone. `onClip` receives the path to put in a write. */
export function useClipRecorder(onClip: (audioPath: string) => void): ClipRecorder {
  const services = useServices();
  const navigation = useNavigation();
  const recording = useRef<Recording | null>(null);
  const [isRecording, setIsRecording] = useState(false);
  const [isDenied, setIsDenied] = useState(false);

  async function askForMicrophone(): Promise<boolean> {
    const isAllowed = await services.audio.requestMicrophone();
    setIsDenied(!isAllowed);
    return isAllowed;
  }

  const finish = useAction(async () => {
    if (!recording.current) return;
    try {
      onClip(await keepForUpload(services, await recording.current.finish(), 'm4a'));
    } finally {
      recording.current = null;
      setIsRecording(false);
    }
  });

  const start = useAction(async () => {
    if (!(await askForMicrophone())) return;
    const started = await services.audio.record(MAX_CLIP_SECONDS);
    // The screen may have been left while the microphone was opening.
    if (!navigation.isFocused()) {
      await started.finish();
      return;
    }
    recording.current = started;
    setIsRecording(true);
  });

  const settings = useAction(async () => {
    await services.system.openSettings();
    setIsDenied(false);
  });

  useOnLeaving(() => finish.run());

  return { isRecording, isDenied, askForMicrophone, openSettings: settings.run, start, finish };
}
