import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';
import type { Camera, PickedImage } from '../camera';

const ONE_PHOTO: ImagePickerOptions = { mediaTypes: ['images'] };
const JPEG_QUALITY = 0.8;

function toPickedImage(result: ImagePickerResult): PickedImage | null {
  const asset = result.assets?.[0];
  return asset ? { uri: asset.uri, width: asset.width, height: asset.height } : null;
}

export const camera: Camera = {
  requestPermission: async () => (await requestCameraPermissionsAsync()).granted,
  take: async () => toPickedImage(await launchCameraAsync(ONE_PHOTO)),
  pickFromGallery: async () => toPickedImage(await launchImageLibraryAsync(ONE_PHOTO)),

  async recoverInterrupted() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? toPickedImage(result) : null;
  },

  async toJpeg(uri, resize) {
    const context = ImageManipulator.manipulate(uri);
    if (resize) context.resize(resize);
    const image = await context.renderAsync();
    try {
      return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
    } finally {
      // A decoded photo holds tens of megabytes, which is too much to leave to the garbage collector.
      context.release();
      image.release();
    }
  },
};
