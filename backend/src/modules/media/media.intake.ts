import { availableParallelism } from 'node:os';
import { MAX_IMAGE_PIXELS, MAX_PHOTO_SIDE, type MediaKind } from '@duckrow/domain/media';
import { fileTypeFromBuffer } from 'file-type';
import pLimit from 'p-limit';
import sharp, { type Sharp } from 'sharp';
import { ApiError } from '../../errors';

const THUMBNAIL_SIDE = 480;
const PHOTO_TYPES = ['jpg', 'png', 'webp'];

// Android labels its AAC recordings as plain MP4.
const CLIP_EXTENSIONS: Record<string, string> = { m4a: 'm4a', mp4: 'm4a', webm: 'webm' };

// The same containers hold video. These mark a picture track: MP4's handler box, and WebM's codecs.
const VIDEO_MARKS = ['hdlr\0\0\0\0\0\0\0\0vide', 'V_VP8', 'V_VP9', 'V_AV1', 'V_MPEG'];

// Few at a time bounds memory, and leaves a core and some of Node's threads to other requests.
const inTurn = pLimit(availableParallelism() > 2 ? 2 : 1);
// An image that the app did not shrink can take 450 MB to decode, so those have a slow lane of their own.
const oneAtATime = pLimit(1);
sharp.concurrency(1);
sharp.cache(false);

interface CleanFile {
  kind: MediaKind;
  extension: string;
  bytes: Buffer;
  thumbnail?: Buffer;
}

function refuseUnreadable(): never {
  throw new ApiError(415, 'unreadable-media');
}

function toJpeg(image: Sharp, side: number): Promise<Buffer> {
  return image
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer();
}

async function redraw(upload: Buffer): Promise<CleanFile> {
  const bytes = await toJpeg(sharp(upload).autoOrient(), MAX_PHOTO_SIDE).catch(refuseUnreadable);
  return { kind: 'photo', extension: 'jpg', bytes, thumbnail: await toJpeg(sharp(bytes), THUMBNAIL_SIDE) };
}

async function cleanPhoto(upload: Buffer): Promise<CleanFile> {
  const { width, height } = await sharp(upload, { limitInputPixels: false })
    .metadata()
    .catch(refuseUnreadable);
  if (width * height > MAX_IMAGE_PIXELS) throw new ApiError(413, 'too-many-pixels');

  const lane = Math.max(width, height) > MAX_PHOTO_SIDE ? oneAtATime : inTurn;
  return lane(redraw, upload);
}

/** Judges an upload by its content. A photo comes back upright, at most 1600 px and without metadata. */
export async function cleanUpload(upload: Buffer): Promise<CleanFile> {
  const { ext } = (await fileTypeFromBuffer(upload).catch(refuseUnreadable)) ?? refuseUnreadable();
  if (PHOTO_TYPES.includes(ext)) return cleanPhoto(upload);
  if (VIDEO_MARKS.some((mark) => upload.includes(mark))) refuseUnreadable();
  return { kind: 'clip', extension: CLIP_EXTENSIONS[ext] ?? refuseUnreadable(), bytes: upload };
}
