import { SECOND } from '@duckrow/domain/time/instants';
import type { Recording } from '@duckrow/frontend/src/services/audio';

export async function recordInBrowser(maxSeconds: number): Promise<Recording> {
  const microphone = await navigator.mediaDevices.getUserMedia({ audio: true });
  const recorder = new MediaRecorder(microphone);
  const clip = new Promise<Blob>((resolve) => {
    recorder.ondataavailable = ({ data }) => resolve(data);
  });
  recorder.onstop = () => microphone.getTracks().forEach((track) => track.stop());
  recorder.start();
  const limit = setTimeout(() => recorder.stop(), maxSeconds * SECOND);

  return {
    async finish() {
      clearTimeout(limit);
      recorder.stop();
      return URL.createObjectURL(await clip);
    },
  };
}
