import { ImageManipulator } from 'expo-image-manipulator';
import { getPendingResultAsync, launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { camera } from './camera';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: async () => ({ granted: false }),
}));

const PHOTO = { uri: 'file:///cache/photo.heic', width: 4032, height: 3024 };

const WAYS_TO_A_PHOTO = [
  ['take', launchCameraAsync],
  ['pickFromGallery', launchImageLibraryAsync],
  ['recoverInterrupted', getPendingResultAsync],
];

function manipulator() {
  const image = {
    saveAsync: jest.fn(async ({ format }) => ({ uri: `file:///cache/new.${format}` })),
    release: jest.fn(),
  };
  const context = { resize: jest.fn(), renderAsync: async () => image, release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, image };
}

test('a refused camera is reported', async () => {
  expect(await camera.requestPermission()).toBe(false);
});

test.each(WAYS_TO_A_PHOTO)('%s gives the photo and its size', async (method, nativeCall) => {
  nativeCall.mockResolvedValue({ canceled: false, assets: [{ ...PHOTO, fileName: 'IMG_1.HEIC' }] });

  expect(await camera[method]()).toEqual(PHOTO);
});

test.each(WAYS_TO_A_PHOTO)('%s gives null when the user cancelled', async (method, nativeCall) => {
  nativeCall.mockResolvedValue({ canceled: true, assets: null });

  expect(await camera[method]()).toBeNull();
});

test.each([null, { code: 'ERR_FAILED', message: 'Failed' }])(
  'a pending result of %j recovers nothing',
  async (result) => {
    getPendingResultAsync.mockResolvedValue(result);

    expect(await camera.recoverInterrupted()).toBeNull();
  },
);

test('a photo that needs no resizing is still written again as a JPEG', async () => {
  const { context } = manipulator();

  expect(await camera.toJpeg(PHOTO.uri, null)).toBe('file:///cache/new.jpeg');
  expect(context.resize).not.toHaveBeenCalled();
});

test('a photo is resized by the one side that is given', async () => {
  const { context } = manipulator();

  await camera.toJpeg(PHOTO.uri, { width: 1600 });

  expect(context.resize).toHaveBeenCalledWith({ width: 1600 });
});

test('the decoded photo is freed even when it cannot be saved', async () => {
  const { image } = manipulator();
  image.saveAsync.mockRejectedValue(new Error('Disk full'));

  await expect(camera.toJpeg(PHOTO.uri, null)).rejects.toThrow('Disk full');

  expect(image.release).toHaveBeenCalled();
});
