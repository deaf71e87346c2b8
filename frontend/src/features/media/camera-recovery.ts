import type { PickedImage } from '../../services/camera';
import type { Services } from '../../services/services';
import { readJson, storageKey, writeJson } from '../../store/stored-json';
import { keepPhoto } from './keep';

const RESUME_KEY = storageKey('camera-resume');

/** The screen to open, with the photo as a `photoPath` parameter, if the app is closed while the camera is up. */
export interface Resume {
  screen: 'SendProof' | 'BookEditor' | 'AchievementEditor';
  params: object;
}

/** Android may close the app to free memory for the camera, so what the photo is for goes to disk first. */
export async function takeRecoverably(
  { camera, storage }: Services,
  resume: Resume,
): Promise<PickedImage | null> {
  await writeJson(storage, RESUME_KEY, resume);
  try {
    return await camera.take();
  } finally {
    await storage.removeItem(RESUME_KEY);
  }
}

export function forgetInterruptedPhoto({ storage }: Services): Promise<void> {
  return storage.removeItem(RESUME_KEY);
}

export async function recoverInterruptedPhoto(services: Services): Promise<Resume | null> {
  const resume = await readJson<Resume>(services.storage, RESUME_KEY);
  if (!resume) return null;
  await forgetInterruptedPhoto(services);
  const image = await services.camera.recoverInterrupted();
  return image && { ...resume, params: { ...resume.params, photoPath: await keepPhoto(services, image) } };
}
