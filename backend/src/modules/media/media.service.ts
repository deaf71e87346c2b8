import type { MediaKind } from '@duckrow/domain/media';
import type { CollectionName } from '@duckrow/domain/records';
import type { FamilyContext, FamilyScope } from '../../context';
import { ApiError, InvalidError, NoRightError, RuleError } from '../../errors';
import {
  deleteUpload,
  findUpload,
  listUploadsByMember,
  listUploadsOfRecord,
  saveUpload,
} from './media.repository';
import type { Upload } from './media.table';

interface MediaOwner {
  collection: CollectionName;
  recordId: string;
}

/** Gives one of the caller's own uploads to a record, whose visibility it follows from then on. */
export function attachMedia(
  context: FamilyContext,
  path: string,
  kind: MediaKind,
  owner: MediaOwner,
): Upload {
  const upload = findUpload(context.db, path);
  if (!upload) throw new InvalidError('media-missing');
  if (upload.uploadedBy !== context.member.id) throw new NoRightError();
  if (upload.recordId) throw new RuleError('media-in-use');
  if (upload.kind !== kind) throw new ApiError(415, 'unreadable-media');

  const attached = { ...upload, ...owner };
  saveUpload(context.db, attached);
  return attached;
}

/** Deletes the files that belong to a record. */
export function releaseMedia(scope: FamilyScope, recordId: string): void {
  for (const upload of listUploadsOfRecord(scope.db, recordId)) deleteUpload(scope, upload);
}

/** Passes a record's files to another record, whose visibility they follow from then on. */
export function handOverMedia({ db }: FamilyScope, recordId: string, newOwner: MediaOwner): void {
  for (const upload of listUploadsOfRecord(db, recordId)) saveUpload(db, { ...upload, ...newOwner });
}

export function forgetMemberInMedia(scope: FamilyScope, memberId: string): void {
  const unattached = listUploadsByMember(scope.db, memberId).filter((upload) => !upload.recordId);
  for (const upload of unattached) deleteUpload(scope, upload);
}
