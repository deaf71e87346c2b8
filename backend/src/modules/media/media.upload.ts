import { hash, randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { MAX_FAMILY_MEDIA_BYTES, MAX_UPLOAD_BYTES } from '@duckrow/domain/media';
import type { Request, Response } from 'express';
import multer from 'multer';
import type { FamilyScope } from '../../context';
import { ApiError, InvalidError } from '../../errors';
import { asMember } from '../../middleware/caller';
import { thumbnailName } from './media.folder';
import { cleanUpload } from './media.intake';
import { addUpload, countStoredBytes } from './media.repository';

const readForm = promisify(
  multer({ limits: { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 8, fieldSize: 1024 } }).single('file'),
);

async function readFilePart(request: Request, response: Response): Promise<Buffer> {
  await readForm(request, response).catch((error: unknown) => {
    const isTooLarge = error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE';
    throw isTooLarge ? new ApiError(413, 'file-too-large') : new InvalidError('invalid');
  });
  if (!request.file) throw new InvalidError('invalid', 'Send the file as the multipart field "file".');
  return request.file.buffer;
}

function requireRoomFor({ db, family }: FamilyScope, bytes: number): void {
  if (countStoredBytes(db, family.id) + bytes > MAX_FAMILY_MEDIA_BYTES)
    throw new ApiError(413, 'media-quota');
}

/** Stores the request's file and returns its path. The file is on disk before any row names it. */
export async function receiveUpload(request: Request, response: Response): Promise<string> {
  const { mediaFolder } = request.app.locals.runtime;
  // A stranger is turned away before their file is read.
  const familyId = asMember(request, ({ family }) => family.id);

  const { kind, extension, bytes, thumbnail } = await cleanUpload(await readFilePart(request, response));
  const name = `${randomUUID()}.${extension}`;
  const files = [{ name, bytes }];
  if (thumbnail) files.push({ name: thumbnailName(name), bytes: thumbnail });

  try {
    await mediaFolder.save(familyId, files);
    asMember(request, (context) => {
      requireRoomFor(context, bytes.length);
      addUpload(context.db, {
        id: name,
        familyId,
        uploadedBy: context.member.id,
        uploadedAt: context.now,
        kind,
        bytes: bytes.length,
        fingerprint: hash('sha256', bytes, 'base64url'),
        collection: null,
        recordId: null,
      });
    });
  } catch (error) {
    mediaFolder.remove(familyId, name);
    throw error;
  }
  return name;
}
