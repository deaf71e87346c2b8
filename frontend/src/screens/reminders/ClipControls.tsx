import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/design/Button';
import { PlayButton } from './PlayButton';
import { RecordingTimer } from './RecordingTimer';
import { useClipPlayer } from './useClipPlayer';
import type { ClipRecorder } from './useClipRecorder';

interface Props {
  audioPath: string | null | undefined;
  recorder: ClipRecorder;
}

export function ClipControls({ audioPath, recorder }: Props): ReactNode {
  const { start, finish } = recorder;
  const { t } = useTranslation();
  const player = useClipPlayer(audioPath);

  function record(): void {
    player.stop();
    start.run();
  }

  if (recorder.isRecording) {
    return (
      <>
        <RecordingTimer onTimeUp={finish.run} />
        <Button
          tone="red"
          icon="stop"
          label={t('voice.stopRecording')}
          isBusy={finish.isBusy}
          onPress={finish.run}
        />
      </>
    );
  }

  return (
    <>
      {audioPath ? <PlayButton player={player} look="outline" /> : null}
      <Button
        look="soft"
        icon="mic"
        label={t(audioPath ? 'voice.recordAgain' : 'voice.record')}
        isBusy={start.isBusy}
        isDisabled={recorder.isDenied}
        onPress={record}
      />
    </>
  );
}
