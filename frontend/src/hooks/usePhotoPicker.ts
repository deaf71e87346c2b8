import { useTranslation } from 'react-i18next';
import { useConfirm } from '../components/feedback/DialogProvider';
import { takeRecoverably, type Resume } from '../features/media/camera-recovery';
import { keepPhoto } from '../features/media/keep';
import { useServices } from '../providers/client-context';
import type { PickedImage } from '../services/camera';
import { useAction } from './useAction';

export interface PhotoPicker {
  takePhoto: () => void;
  pickFromGallery: () => void;
  isBusy: boolean;
}

/** Gets a photo, compresses it and keeps it on the phone. `onPhoto` receives the path to put in a write. */
export function usePhotoPicker(resume: () => Resume, onPhoto: (photoPath: string) => void): PhotoPicker {
  const { t } = useTranslation();
  const services = useServices();
  const confirm = useConfirm();

  async function takeOrOfferGallery(): Promise<PickedImage | null> {
    if (await services.camera.requestPermission()) return takeRecoverably(services, resume());
    const wantsGallery = await confirm({
      icon: 'images',
      title: t('photo.deniedTitle'),
      message: t('photo.deniedMessage'),
      action: t('photo.fromGallery'),
    });
    return wantsGallery ? services.camera.pickFromGallery() : null;
  }

  const action = useAction(async (getImage: () => Promise<PickedImage | null>) => {
    const image = await getImage();
    if (image) onPhoto(await keepPhoto(services, image));
  });

  return {
    takePhoto: () => action.run(takeOrOfferGallery),
    pickFromGallery: () => action.run(services.camera.pickFromGallery),
    isBusy: action.isBusy,
  };
}
