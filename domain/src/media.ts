export const MAX_PHOTO_SIDE = 1600;
export const MAX_UPLOAD_BYTES = 5 * 1024 * 1024;
export const MAX_IMAGE_PIXELS = 50_000_000;
export const MAX_FAMILY_MEDIA_BYTES = 20 * 1024 ** 3;

export const mediaErrors = {
  'file-too-large': 'A photo or clip can be at most 5 MB.',
  'too-many-pixels': 'An image can have at most 50 megapixels.',
  'media-quota': 'A family can store at most 20 GB of photos and clips.',
  'unreadable-media': 'That file is not a whole photo or voice clip.',
  'media-missing': 'That photo or clip has not been uploaded.',
  'media-in-use': 'That photo or clip belongs to another record.',
};

export type MediaKind = 'photo' | 'clip';
