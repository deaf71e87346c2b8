import { MAX_FAMILY_MEDIA_BYTES, MAX_UPLOAD_BYTES } from '@duckrow/domain/media';
import sharp from 'sharp';
import {
  downloadImage,
  makeMp4,
  makeOverweightPhoto,
  makePhotoOfBytes,
  makePhotoWithLocation,
  makeSidewaysPhoto,
  makeTruncatedImage,
  makeWebm,
  plainImage,
} from '../../../../test/factories/media';
import { childWithWaitingPhoto } from '../../../../test/factories/tasks';
import { bodyOf, familyOfTwo, foundFamily } from '../../../../test/server/people';
import { makeClip, makePhoto } from '../../../../test/server/photos';
import { mediaTotals } from './media.table';

async function upload(bytes) {
  const { child } = await familyOfTwo();
  return child.upload(await bytes);
}

async function storedImage(bytes, query = '') {
  const { child } = await familyOfTwo();
  return downloadImage(child, (await child.uploadPhoto(await bytes)) + query);
}

function refusal(status, code, words = '') {
  return { status, body: { error: { code, message: expect.stringContaining(words) } } };
}

describe('a stored photo', () => {
  test('of 4032 × 3024 with orientation 6 is upright at 1200 × 1600', async () => {
    const image = await storedImage(makeSidewaysPhoto());

    expect(await image.metadata()).toMatchObject({ width: 1200, height: 1600 });
    const [redAtTopRight] = await image.extract({ left: 1199, top: 0, width: 1, height: 1 }).raw().toBuffer();
    expect(redAtTopRight).toBeGreaterThan(200);
  });

  test('has lost its location', async () => {
    const photo = await makePhotoWithLocation();

    const image = await storedImage(photo);

    expect(await sharp(photo).metadata()).toHaveProperty('exif');
    expect(await image.metadata()).not.toHaveProperty('exif');
  });

  test('has an upright thumbnail', async () => {
    const thumbnail = await storedImage(makeSidewaysPhoto(), '?size=thumb');

    expect(await thumbnail.metadata()).toMatchObject({ width: 360, height: 480 });
  });

  test.each(['png', 'webp'])('is a JPEG of the same size when a small %s was sent', async (format) => {
    const image = await storedImage(plainImage(64, 48).toFormat(format).toBuffer());

    expect(await image.metadata()).toMatchObject({ format: 'jpeg', width: 64, height: 48 });
  });
});

test.each([
  ['an iPhone', makeClip()],
  ['Android', makeMp4('soun')],
  ['a browser', makeWebm('A_OPUS')],
])('a clip from %s comes back as it was sent', async (_recorder, clip) => {
  const { parent } = await familyOfTwo();

  const { path } = await bodyOf(parent.upload(clip));

  expect(await bodyOf(parent.get(`/media/${path}`).responseType('blob'))).toEqual(clip);
});

describe('limits', () => {
  test('a file of exactly 5 MB is taken', async () => {
    expect((await upload(makePhotoOfBytes(MAX_UPLOAD_BYTES))).status).toBe(201);
  });

  test('one byte more is refused with the limit', async () => {
    expect(await upload(makeOverweightPhoto())).toMatchObject(refusal(413, 'file-too-large', '5 MB'));
  });

  test('an image over 50 megapixels is refused with the limit', async () => {
    const response = await upload(makePhoto({ width: 10_000, height: 5_001 }));

    expect(response).toMatchObject(refusal(413, 'too-many-pixels', '50 megapixels'));
  });
});

describe('a family that has stored 20 GB', () => {
  async function familyAtQuota() {
    const family = await childWithWaitingPhoto();
    family.server.runtime.db.update(mediaTotals).set({ bytes: MAX_FAMILY_MEDIA_BYTES }).run();
    return family;
  }

  test('is refused with the limit', async () => {
    const { child } = await familyAtQuota();

    expect(await child.upload(await makePhoto())).toMatchObject(refusal(413, 'media-quota', '20 GB'));
  });

  test('gets nothing more on to the disk', async () => {
    const { server, child } = await familyAtQuota();
    const filesBefore = server.storedFiles();

    await child.upload(await makePhoto());

    expect(server.storedFiles()).toEqual(filesBefore);
  });

  test('has room again once a photo is deleted', async () => {
    const { parent, task } = await familyAtQuota();

    await bodyOf(parent.delete(`/tasks/${task.id}`));

    expect((await parent.upload(await makePhoto({ width: 8, height: 8 }))).status).toBe(201);
  });

  test('takes no room from another family', async () => {
    const { server } = await familyAtQuota();
    const neighbour = await foundFamily(server);

    expect((await neighbour.upload(await makePhoto())).status).toBe(201);
  });
});

test.each([
  ['a truncated JPEG', () => makeTruncatedImage('jpeg')],
  ['a truncated PNG', () => makeTruncatedImage('png')],
  ['a truncated WebP', () => makeTruncatedImage('webp')],
  ['a web page named like a photo', () => Buffer.from('<html>Hello</html>')],
  ['text that opens like a JPEG', () => Buffer.from('\xff\xd8\xff\xe0 and then words', 'latin1')],
  ['a drawing in SVG', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ['an empty file', () => Buffer.alloc(0)],
  ['an MP4 video', () => makeMp4('vide', 'soun')],
  ['a WebM video', () => makeWebm('V_VP9')],
])('%s is not a photo or clip', async (_what, make) => {
  expect(await upload(make())).toMatchObject(refusal(415, 'unreadable-media', 'whole photo or voice clip'));
});

test('a request with no file says which field to use', async () => {
  const { child } = await familyOfTwo();

  expect(await child.post('/media', {})).toMatchObject(refusal(400, 'invalid', '"file"'));
});

test('a form that breaks off is invalid', async () => {
  const { child } = await familyOfTwo();
  const opening = '--edge\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\nhalf';

  const response = await child.post('/media').type('multipart/form-data; boundary=edge').send(opening);

  expect(response).toMatchObject(refusal(400, 'invalid'));
});
