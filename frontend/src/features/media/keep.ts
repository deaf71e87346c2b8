import { MAX_PHOTO_SIDE, MAX_UPLOAD_BYTES } from '@duckrow/domain/media';
import { Failure } from '../../api/failure';
import type { PickedImage, Resize } from '../../services/camera';
import type { Services } from '../../services/services';
import { keptPath, UPLOAD_NAME_PREFIX } from './kept-path';

/** Moves a temporary file to where it survives until it is uploaded, and resolves to its path for a write. */
export async function keepForUpload(
  { files, system }: Services,
  temporaryUri: string,
  extension: 'jpg' | 'm4a',
): Promise<string> {
  const name = `${UPLOAD_NAME_PREFIX}${system.newId()}.${extension}`;
  const bytes = await files.keep(temporaryUri, name);
  if (bytes > MAX_UPLOAD_BYTES) {
    await files.remove(name);
    throw new Failure('file-too-large');
  }
  return keptPath(name);
}

function shrinkToFit({ width, height }: PickedImage): Resize | null {
  if (Math.max(width, height) <= MAX_PHOTO_SIDE) return null;
  return width >= height ? { width: MAX_PHOTO_SIDE } : { height: MAX_PHOTO_SIDE };
}

export async function keepPhoto(services: Services, image: PickedImage): Promise<string> {
  return keepForUpload(services, await services.camera.toJpeg(image.uri, shrinkToFit(image)), 'jpg');
}
