import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PhotoPicker } from '../../hooks/usePhotoPicker';
import { Button } from '../design/Button';
import { Inline } from '../design/Inline';

/** The camera and the gallery side by side, under a photo that they replace or in the place of one to come. */
export function PhotoButtons({ picker, hasPhoto }: { picker: PhotoPicker; hasPhoto: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <Inline>
      <Button
        grows
        look="soft"
        icon="camera"
        label={t(hasPhoto ? 'photo.retake' : 'photo.camera')}
        onPress={picker.takePhoto}
        isBusy={picker.isBusy}
      />
      <Button grows look="soft" icon="images" label={t('photo.gallery')} onPress={picker.pickFromGallery} />
    </Inline>
  );
}
