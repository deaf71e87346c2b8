import { Draft, findRecord, type Records } from '../../store/records';
import { kindOf, withoutHeldUp, type QueuedWrite } from './queued-write';

function showWrite(draft: Draft, write: QueuedWrite): void {
  const kind = kindOf(write);
  // When an answer is lost, the feed brings the record while its write is still queued.
  if (kind.creates && findRecord(draft.records, kind.creates, write.input.id)) return;

  const member = findRecord(draft.records, 'members', write.memberId);
  const family = findRecord(draft.records, 'families', member?.familyId);
  if (member && family) kind.show(draft, write.input, { family, member, now: write.queuedAt });
}

/** The records as they will be once these writes have reached the server. */
export function layOver(records: Records, writes: QueuedWrite[]): Records {
  if (writes.length === 0) return records;
  const draft = new Draft(records);
  for (const write of withoutHeldUp(writes)) showWrite(draft, write);
  return draft.records;
}
