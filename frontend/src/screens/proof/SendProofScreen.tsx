import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/design/Button';
import { Screen } from '../../components/design/Screen';
import { showSuccess } from '../../components/feedback/toasts';
import { PhotoButtons } from '../../components/forms/PhotoButtons';
import { useLeaveGuard } from '../../components/forms/useLeaveGuard';
import { useAction } from '../../hooks/useAction';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import type { ScreenProps } from '../../navigation/stack';
import { useClient } from '../../providers/client-context';
import { DoneMeans } from './DoneMeans';
import { LargePhoto } from './LargePhoto';

export function SendProofScreen({ route }: ScreenProps<'SendProof'>): ReactNode {
  const { target } = route.params;
  const { t } = useTranslation();
  const { services, outbox } = useClient();
  const { clock, system } = services;
  const guard = useLeaveGuard(true);
  const [photo, setPhoto] = useState(() => ({ photoPath: route.params.photoPath, takenAt: clock.now() }));
  const picker = usePhotoPicker(
    () => ({ screen: 'SendProof', params: { target } }),
    (photoPath) => setPhoto({ photoPath, takenAt: clock.now() }),
  );

  const send = useAction(async () => {
    await outbox.add('sendProof', {
      id: system.newId(),
      childId: target.childId,
      ...target.subject,
      ...photo,
    });
    system.tapHaptic();
    showSuccess(t('proof.onItsWay'));
    guard.close();
  });

  return (
    <Screen
      title={target.title}
      footer={
        <Button
          icon="send"
          label={t('proof.send')}
          onPress={send.run}
          isBusy={send.isBusy || guard.isClosing}
        />
      }
    >
      <LargePhoto path={photo.photoPath} title={target.title} />
      <DoneMeans text={target.doneMeans} />
      <PhotoButtons picker={picker} hasPhoto />
    </Screen>
  );
}
