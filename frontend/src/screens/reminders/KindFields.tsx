import { MAX_CLIP_SECONDS, type ReminderKind } from '@duckrow/domain/reminders';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/design/Chip';
import { Inline } from '../../components/design/Inline';
import { Notice } from '../../components/feedback/Notice';
import { Field } from '../../components/forms/Field';
import { useAction } from '../../hooks/useAction';
import { ClipControls } from './ClipControls';
import type { ClipRecorder } from './useClipRecorder';
import type { ReminderEditor } from './useReminderEditor';

interface Props {
  control: ReminderEditor['control'];
  recorder: ClipRecorder;
  savedAudioPath: string | null | undefined;
}

/** The choice of text or voice, and the recording of a voice reminder. */
export function KindFields({ control, recorder, savedAudioPath }: Props): ReactNode {
  const { isRecording, isDenied } = recorder;
  const { t } = useTranslation();
  const kind = useController({ control, name: 'kind' }).field;
  const clip = useController({ control, name: 'audioPath' });
  const isVoice = kind.value === 'voice';
  // A saved clip gets a new path when its upload ends, which can happen while the editor is open.
  const audioPath = clip.fieldState.isDirty ? clip.field.value : savedAudioPath;

  const choose = useAction(async (chosen: ReminderKind) => {
    const needsMicrophone = chosen === 'voice' && !audioPath;
    if (needsMicrophone && !(await recorder.askForMicrophone())) return;
    kind.onChange(chosen);
  });

  return (
    <>
      <Field label={t('reminders.type')}>
        <Inline>
          <Chip
            role="radio"
            icon="chatbubble-outline"
            label={t('reminders.kind.text')}
            isChosen={!isVoice}
            isDisabled={isRecording || recorder.start.isBusy}
            onPress={() => choose.run('text')}
          />
          <Chip
            role="radio"
            icon={isDenied ? 'mic-off-outline' : 'mic-outline'}
            label={t('reminders.kind.voice')}
            isChosen={isVoice}
            isDisabled={isDenied && !audioPath}
            onPress={() => choose.run('voice')}
          />
        </Inline>
      </Field>
      {isDenied && (
        <Notice
          tone="amber"
          icon="mic-off"
          message={t('voice.denied')}
          action={{ label: t('common.openSettings'), onPress: recorder.openSettings }}
        />
      )}
      {isVoice && (
        <>
          <Field
            label={t('voice.message')}
            hint={t('voice.limit', { count: MAX_CLIP_SECONDS })}
            error={isRecording ? undefined : clip.fieldState.error?.message}
          >
            <ClipControls audioPath={audioPath} recorder={recorder} />
          </Field>
          <Notice icon="notifications" message={t('voice.howItRings')} />
        </>
      )}
    </>
  );
}
