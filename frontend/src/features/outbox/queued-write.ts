import type { Instant } from '@duckrow/domain/time/instants';
import type { FailureCode } from '../../api/failure';
import { keptFileName } from '../media/kept-path';
import type { WriteKind } from './write-kind';
import { WRITE_KINDS, type WriteInputs, type WriteName } from './write-kinds';

const MEDIA_FIELDS = ['photoPath', 'coverPath', 'audioPath'];

export interface QueuedWrite<Name extends WriteName = WriteName> {
  /** The server applies an edit once for each key. */
  key: string;
  sequence: number;
  memberId: string;
  queuedAt: Instant;
  name: Name;
  input: WriteInputs[Name];
  words: string[];
  /** A sent write stays until the change feed has brought its result, so that the screen never steps back. */
  state: 'waiting' | 'sent' | 'refused';
  reason: FailureCode | null;
  /** The server's path for the write's file, once that is uploaded. */
  uploadedPath: string | null;
}

export interface Attachment {
  field: string;
  fileName: string;
}

export function kindOf<Name extends WriteName>({ name }: { name: Name }): WriteKind<WriteInputs[Name]> {
  return WRITE_KINDS[name];
}

/** The file on this phone that has to be uploaded before the write is sent. */
export function attachmentOf(write: QueuedWrite): Attachment | undefined {
  const { data } = kindOf(write).request(write.input);
  for (const field of MEDIA_FIELDS) {
    const path = data[field];
    const fileName = typeof path === 'string' && keptFileName(path);
    if (fileName) return { field, fileName };
  }
  return undefined;
}

function namesAnyOf(ids: Set<string>, value: unknown): boolean {
  if (typeof value === 'string') return ids.has(value);
  return (
    typeof value === 'object' && value !== null && Object.values(value).some((part) => namesAnyOf(ids, part))
  );
}

/** The writes that are on their way: not refused, and not naming a record whose own create is held up. */
export function withoutHeldUp(outbox: QueuedWrite[]): QueuedWrite[] {
  const unmadeIds = new Set<string>();
  return outbox.filter((write) => {
    const isHeldUp = write.state === 'refused' || (unmadeIds.size > 0 && namesAnyOf(unmadeIds, write.input));
    if (isHeldUp && kindOf(write).creates) unmadeIds.add(write.input.id);
    return !isHeldUp;
  });
}

export function isUnsent(write: QueuedWrite): boolean {
  return write.state !== 'sent';
}
