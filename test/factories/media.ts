import { MAX_UPLOAD_BYTES } from '@duckrow/domain/media';
import sharp from 'sharp';
import { bodyOf } from '../server/people';
import { makePhoto } from '../server/photos';

export const plainImage = (width, height, background = 'teal') =>
  sharp({ create: { width, height, channels: 4, background } });

/** As a phone held upright stores it: on its side, with its red top at the left, and a note to turn it. */
export function makeSidewaysPhoto() {
  return plainImage(2016, 3024, 'red')
    .extend({ right: 2016, background: 'blue' })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
}

export function makePhotoWithLocation() {
  const position = { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' };
  return plainImage(64, 48).withExif({ IFD3: position }).jpeg().toBuffer();
}

/** Decoders ignore what follows the end of a JPEG. */
export async function makePhotoOfBytes(bytes) {
  return Buffer.concat([await makePhoto()], bytes);
}

export const makeOverweightPhoto = () => makePhotoOfBytes(MAX_UPLOAD_BYTES + 1);

export async function makeTruncatedImage(format) {
  const noise = { type: 'gaussian', mean: 128, sigma: 30 };
  const whole = await sharp({ create: { width: 400, height: 300, channels: 3, noise } })
    .toFormat(format)
    .toBuffer();
  return whole.subarray(0, whole.length * 0.9);
}

/** The opening of an MP4 file, and the handler box of each track: `soun` or `vide`. */
export function makeMp4(...tracks) {
  const handlers = tracks.map((track) => `\0\0\0\x21hdlr${'\0'.repeat(8)}${track}${'\0'.repeat(13)}`);
  return Buffer.from(`\0\0\0\x18ftypmp42\0\0\0\0isommp42${handlers.join('')}`, 'latin1');
}

/** The opening of a WebM file, and a track's codec. */
export function makeWebm(codec) {
  const header = Buffer.from(
    '1a45dfa39f4286810142f7810142f2810442f381084282847765626d4287810442858102',
    'hex',
  );
  return Buffer.concat([header, Buffer.from([0x86, 0x80 + codec.length]), Buffer.from(codec)]);
}

export async function downloadImage(reader, path) {
  return sharp(await bodyOf(reader.get(`/media/${path}`)));
}
