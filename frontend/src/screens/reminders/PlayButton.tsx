import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../../components/design/Button';
import { FailureNotice } from '../../components/feedback/FailureNotice';
import type { ClipPlayer } from './useClipPlayer';

export function PlayButton({ player, look }: { player: ClipPlayer; look?: ButtonProps['look'] }): ReactNode {
  const { isPlaying, failure, play, stop } = player;
  const { t } = useTranslation();
  return (
    <>
      <FailureNotice error={failure} onRetry={play} />
      <Button
        look={look}
        icon={isPlaying ? 'stop' : 'play'}
        label={t(isPlaying ? 'voice.stop' : 'voice.play')}
        onPress={isPlaying ? stop : play}
      />
    </>
  );
}
