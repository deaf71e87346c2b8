import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/design/Button';
import { Card } from '../../components/design/Card';
import { Inline } from '../../components/design/Inline';
import { Thumbnail } from '../../components/design/Photo';
import { Pill } from '../../components/design/Pill';
import { Row } from '../../components/design/Row';
import { Text } from '../../components/design/Text';
import { Notice } from '../../components/feedback/Notice';
import { WaitingPill } from '../../components/feedback/WaitingPill';
import { keptPath } from '../../features/media/kept-path';
import { attachmentOf, kindOf, type QueuedWrite } from '../../features/outbox/queued-write';
import { useAppState } from '../../hooks/useAppState';
import { dotted } from '../../i18n/formats';
import { useFormats } from '../../providers/FormatsProvider';

interface Props {
  write: QueuedWrite;
  onRetry: () => void;
  onDiscard: () => void;
}

export function UnsentWriteCard({ write, onRetry, onDiscard }: Props): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  // A write that the server can never take would otherwise hold up all that follow it.
  const isServerFailing = useAppState((state) => state.isSendingStalled && !state.isOffline);
  const file = attachmentOf(write);
  const hasPhoto = file !== undefined && file.field !== 'audioPath';

  return (
    <Card>
      <Row
        leading={hasPhoto && <Thumbnail path={keptPath(file.fileName)} />}
        title={t(kindOf(write).label)}
        detail={formats.moment(write.queuedAt)}
        trailing={
          write.reason ? (
            <Pill icon="alert-circle" tone="red" label={t('outbox.refused')} />
          ) : (
            <WaitingPill hasFile={file !== undefined} />
          )
        }
      />
      {write.words.length > 0 && <Text selectable>{dotted(...write.words)}</Text>}
      {write.reason && (
        <>
          <Notice tone="red" icon="alert-circle" message={t(`errors.${write.reason}`)} />
          <Inline>
            <Button grows look="outline" label={t('outbox.discard')} onPress={onDiscard} />
            <Button grows label={t('common.retry')} onPress={onRetry} />
          </Inline>
        </>
      )}
      {!write.reason && isServerFailing && (
        <Button look="outline" label={t('outbox.discard')} onPress={onDiscard} />
      )}
    </Card>
  );
}
