import type { FamilyContext } from '../../context';
import { MissingError, NoRightError } from '../../errors';
import { SOURCES } from '../sources';
import { isInAudience } from '../sync/sync.source';
import { findUpload } from './media.repository';
import type { Upload } from './media.table';

function maySee({ db, family, member }: FamilyContext, upload: Upload): boolean {
  if (upload.familyId !== family.id) return false;
  if (!upload.collection || !upload.recordId) return upload.uploadedBy === member.id;

  const source = SOURCES[upload.collection];
  const record = source.find(db, upload.recordId);
  return record !== undefined && isInAudience(member, source.audienceOf(record));
}

export function requireVisibleUpload(context: FamilyContext, path: string): Upload {
  const upload = findUpload(context.db, path);
  if (!upload) throw new MissingError();
  if (!maySee(context, upload)) throw new NoRightError();
  return upload;
}
