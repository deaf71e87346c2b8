import { MAX_UPLOAD_BYTES } from '@duckrow/domain/media';
import { makePhone } from '../../../../test/phone/fake-phone';
import { startServer } from '../../../../test/server/test-server';
import { keepForUpload, keepPhoto } from './keep';

async function phoneWithFileOf(bytes) {
  const { services } = makePhone(await startServer());
  services.files.temporary.set('photo', Buffer.alloc(bytes));
  return services;
}

test.each([
  [4032, 3024, { width: 1600 }],
  [3024, 4032, { height: 1600 }],
  [1601, 1601, { width: 1600 }],
  [1600, 1200, null],
  [640, 480, null],
])('a photo of %i × %i is resized to %j', async (width, height, resize) => {
  const { services } = makePhone(await startServer());
  const toJpeg = jest.spyOn(services.camera, 'toJpeg');

  await keepPhoto(services, { uri: 'picture', width, height });

  expect(toJpeg).toHaveBeenCalledWith('picture', resize);
});

test('a photo of exactly 5 MB is kept', async () => {
  const services = await phoneWithFileOf(MAX_UPLOAD_BYTES);

  await keepForUpload(services, 'photo', 'jpg');

  expect(await services.files.list()).toHaveLength(1);
});

test('a photo over 5 MB is refused, and not kept', async () => {
  const services = await phoneWithFileOf(MAX_UPLOAD_BYTES + 1);

  await expect(keepForUpload(services, 'photo', 'jpg')).rejects.toMatchObject({ code: 'file-too-large' });

  expect(await services.files.list()).toEqual([]);
});
