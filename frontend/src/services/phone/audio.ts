import {
  AudioModule,
  createAudioPlayer,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  type AudioRecorder,
} from 'expo-audio';
import { Platform } from 'react-native';
import type { Audio } from '../audio';

// The only preset that is AAC in an .m4a file on both platforms.
const PRESET = RecordingPresets.HIGH_QUALITY;

function setRecordingAllowed(allowsRecording: boolean): Promise<void> {
  return setAudioModeAsync({ allowsRecording, playsInSilentMode: true, interruptionMode: 'duckOthers' });
}

function createRecorder(): AudioRecorder {
  // The native constructor reads its platform's options from the top level.
  return new AudioModule.AudioRecorder({
    ...PRESET,
    ...(Platform.OS === 'ios' ? PRESET.ios : PRESET.android),
  });
}

async function finishRecording(recorder: AudioRecorder): Promise<string> {
  try {
    await recorder.stop();
    if (!recorder.uri) throw new Error('The recorder wrote no file.');
    return recorder.uri;
  } finally {
    recorder.release();
    await setRecordingAllowed(false);
  }
}

export const audio: Audio = {
  requestMicrophone: async () => (await requestRecordingPermissionsAsync()).granted,

  async record(maxSeconds) {
    await setRecordingAllowed(true);
    const recorder = createRecorder();
    await recorder.prepareToRecordAsync();
    recorder.record({ forDuration: maxSeconds });

    let file: Promise<string> | undefined;
    return { finish: () => (file ??= finishRecording(recorder)) };
  },

  async play(uri, onFinish) {
    await setRecordingAllowed(false);
    const player = createAudioPlayer({ uri });
    let isReleased = false;

    const subscription = player.addListener('playbackStatusUpdate', ({ didJustFinish, error }) => {
      if (!didJustFinish && !error) return;
      stop();
      onFinish();
    });

    function stop(): void {
      // Any call on a released player throws.
      if (isReleased) return;
      isReleased = true;
      subscription.remove();
      player.pause();
      player.remove();
      player.release();
    }

    player.play();
    return { stop };
  },
};
