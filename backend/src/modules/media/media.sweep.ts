import { addTime, DAY } from '@duckrow/domain/time/instants';
import type { Context } from '../../context';
import { deleteUpload, listUnattachedBefore } from './media.repository';

/** A phone that still needs a swept upload sends it again. */
export function sweepUnattachedUploads(context: Context): void {
  for (const upload of listUnattachedBefore(context.db, addTime(context.now, -DAY)))
    deleteUpload(context, upload);
}
